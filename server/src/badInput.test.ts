import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient, mediaForm } from '../../e2e/support/api.ts';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { samplePhoto } from '../../e2e/support/samplePhoto.ts';
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_TEXTS,
  goodValue,
  spoilers,
  toJson,
} from '../test/badInput.ts';
import { startTestServer } from '../test/server.ts';

const server = await startTestServer();
const photo = await samplePhoto(32);
const { paths } = await server.stranger.get('/openapi.json');

// The clock moves this far for each request, which keeps one person within their rate.
const PACE_MS = 200;
vi.useFakeTimers({ toFake: ['Date'] });

const operations = Object.entries<object>(paths).flatMap(([path, methods]) =>
  Object.entries(methods).flatMap(([method, operation]) => {
    // An idea's fields open step by step, so no one step lets them all through.
    const editsIdea = JSON.stringify(operation.requestBody ?? {}).includes(
      'expectedUpdatedAt',
    );
    const steps = editsIdea
      ? (['verify', 'review'] as const)
      : (['verify'] as const);
    return steps.map((step) => ({
      method: method.toUpperCase(),
      path,
      operation,
      step,
    }));
  }),
);

/** An organization with one of everything, so that a request gets as far as the database. */
async function furnishedOrganization(step: 'verify' | 'review') {
  const org = await server.newOrganization();
  async function add(name: string, role: 'admin' | 'member') {
    const person = await org.addPerson(name, { role });
    return { ...person, name, api: apiClient(server.url, person.token) };
  }
  const [admin, partner, peer] = [
    await add('Olga', 'admin'),
    await add('Ben', 'member'),
    await add('Caro', 'member'),
  ];
  const idea = await ideaAt(step, {
    author: admin,
    collaborators: [partner],
    verifiers: step === 'review' ? [peer, await add('Dev', 'member')] : [],
  });
  const create = async (path: string, body: unknown) =>
    (await admin.api.post(path, body)).id;
  const rewardId = await create('/admin/rewards', {
    name: 'Tea',
    description: 'A cup',
    cost: 1,
    kind: 'benefit',
  });
  const teamId = await org.addTeam('Night shift');
  return {
    admin,
    peer,
    /** By the word that comes before an id in a path. */
    ids: {
      organizations: org.id,
      ideas: idea.id,
      people: partner.id,
      collaborators: partner.id,
      teams: teamId,
      rewards: rewardId,
      redemptions: await create('/redemptions', { rewardId }),
      readings: await create(`/ideas/${idea.id}/readings`, {
        phase: 'before',
        value: 3,
      }),
      concerns: await create(`/ideas/${idea.id}/concerns`, {
        text: 'Sharp edge',
      }),
      ...(step === 'verify' && {
        questions: (
          await peer.api.post(`/ideas/${idea.id}/questions`, {
            text: 'How long?',
          })
        ).id,
      }),
      tasks: await create(`/ideas/${idea.id}/tasks`, { text: 'Order it' }),
      comments: await create(`/ideas/${idea.id}/comments`, {
        text: 'Good one',
      }),
      media: await create(
        `/ideas/${idea.id}/media`,
        mediaForm(photo, { step: 'relate' }),
      ),
    } as Record<string, string>,
    known: {
      expectedUpdatedAt: idea.updatedAt,
      teamId,
      rewardId,
      ideaId: idea.id,
      sourceIdeaId: undefined,
      userId: peer.id,
      mentionId: peer.id,
      managerId: admin.id,
      assigneeId: partner.id,
      get email() {
        return `${randomUUID()}@${org.domain}`;
      },
      get emails() {
        return [this.email];
      },
      get adminEmail() {
        return `${randomUUID()}@example.test`;
      },
      get emailDomain() {
        return `${randomUUID()}.test`;
      },
      currency: 'EUR',
      code: '123456',
      cursor: undefined,
    },
  };
}

// Unlike encodeURIComponent, this can send half a surrogate pair.
const inUrl = (text: string) =>
  text.isWellFormed() ? encodeURIComponent(text) : 'a%ED%A0%80b';

/** Notes each text that is normalised although its run of marks makes that slow. */
function watchNormalising(onCostly: () => void) {
  const { normalize } = String.prototype;
  String.prototype.normalize = function (form) {
    if (/\p{M}{256}/u.test(this)) onCostly();
    return normalize.call(this, form);
  };
  onTestFinished(() => void (String.prototype.normalize = normalize));
}

test.each(operations)(
  'no bad input to $method $path at $step gives a 500, or is worked on past its limit',
  async ({ method, path, operation, step }) => {
    const { admin, peer, ids, known } = await furnishedOrganization(step);
    const goodPath = path.replaceAll(
      /([\w-]+)\/\{[^}]+\}/g,
      (_, word) => `${word}/${ids[word] ?? peer.id}`,
    );
    const caller = path.startsWith('/operator/')
      ? server.operator
      : /(votes|join-requests|questions|passes|support|checks)$/.test(path)
        ? peer
        : admin;
    const faults: string[] = [];
    watchNormalising(() => faults.push('A run of marks was normalised'));

    async function attempt(
      what: string,
      url: string,
      payload?: string | FormData,
      type = 'application/json',
    ) {
      vi.setSystemTime(Date.now() + PACE_MS);
      const reply = await server.app.inject({
        method: method as 'GET',
        url,
        payload,
        headers: {
          ...caller.headers,
          ...(typeof payload === 'string' && { 'content-type': type }),
        },
      });
      // Past the rate limit, no input would be read at all.
      if (reply.body.includes('You have sent too many requests'))
        faults.push('The rate limit was reached');
      const isExplained =
        reply.statusCode < 400 || (reply.json().code && reply.json().message);
      if (reply.statusCode >= 500 || !isExplained)
        faults.push(`${what}: ${reply.statusCode}`);
      if (reply.statusCode === 200 && 'expectedUpdatedAt' in good)
        known.expectedUpdatedAt = reply.json().updatedAt;
    }

    const content = operation.requestBody?.content ?? {};
    const schema = content['application/json']?.schema;
    const good = schema ? goodValue(schema, known) : {};

    for (const { name, in: place } of operation.parameters ?? []) {
      for (const bad of [
        ...BAD_TEXTS.filter(Boolean),
        ...(name === 'cursor' ? BAD_CURSORS : []),
      ]) {
        const url =
          place === 'path'
            ? path
                .replace(`{${name}}`, inUrl(bad))
                .replaceAll(/\{[^}]+\}/g, ids.ideas)
            : `${goodPath}?${name}=${inUrl(bad)}`;
        await attempt(
          `${name} = ${JSON.stringify(bad).slice(0, 30)}`,
          url,
          schema && toJson(good),
        );
      }
    }
    if (method !== 'GET') {
      for (const body of BAD_BODIES) {
        for (const type of [
          'application/json',
          'text/plain',
          'multipart/form-data',
          'multipart/form-data; boundary=x',
        ]) {
          await attempt(`${type} ${body.slice(0, 30)}`, goodPath, body, type);
        }
      }
    }
    if (schema) {
      for (const [what, spoil] of spoilers({ id: undefined, ...good })) {
        // Other optional fields are left out, so that none of them is refused first.
        const fields = Object.entries(goodValue(schema, known)).filter(
          ([name]) =>
            schema.required?.includes(name) || what.startsWith(`body.${name}`),
        );
        await attempt(
          what,
          goodPath,
          toJson(spoil(Object.fromEntries(fields))),
        );
      }
    }
    if (/media$|avatar$/.test(path) && method !== 'GET') {
      for (const bad of BAD_TEXTS) {
        await attempt('a bad step', goodPath, mediaForm(photo, { step: bad }));
        await attempt(
          'a bad id',
          goodPath,
          mediaForm(photo, { step: 'relate', id: bad }),
        );
      }
      for (const length of [0, 3, 200]) {
        await attempt(
          `${length} bytes of a photo`,
          goodPath,
          mediaForm(photo.subarray(0, length), { step: 'verify' }),
        );
      }
    }

    expect(faults).toEqual([]);
  },
);
