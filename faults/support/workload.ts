import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { mediaForm } from '../../e2e/support/api.ts';
import { STEP_FIELDS } from '../../e2e/support/ideas.ts';
import {
  createOrganization,
  type Account,
  type Site,
} from '../../e2e/support/organization.ts';
import { samplePhoto } from '../../e2e/support/samplePhoto.ts';

const WRITERS = 4;
const REWARD = {
  name: 'Coffee',
  description: 'One cup',
  kind: 'benefit',
  cost: 10,
  stock: 100_000,
};
/** Under the default rules: half of five steps and of the bonus, and one vote. */
const EARNED = { onIdea: (5 * 10 + 30) / 2, verifier: 5 };
const GIVE_UP_MS = 180_000;

export async function everyItem({ api }: Account, path: string) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(
      cursor
        ? `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}`
        : path,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/**
 * Four people take idea after idea to done, with comments, photos, votes and
 * redemptions. Like the app, they repeat a request that got no answer, and
 * never one that was acknowledged. So the right final state is known exactly.
 */
export async function startWorkload(site: Site) {
  const org = await createOrganization(site);
  const author = await org.add('Ana');
  const partner = await org.add('Ben');
  const verifiers = [await org.add('Caro'), await org.add('Dev')];
  const reward = await org.admin.api.post('/admin/rewards', REWARD);
  const photo = await samplePhoto();

  const tally = { acknowledged: 0, repeated: 0, failedAttempts: 0 };
  /** Each distinct server error that was seen, as "status code: message". */
  const errors = new Set<string>();
  const ideas: { id: string; commentId: string; mediaId: string }[] = [];
  let finishing = false;

  async function insist(
    { api }: Account,
    method: string,
    path: string,
    body?: unknown,
  ) {
    for (
      let attempt = 1, since = Date.now();
      Date.now() - since < GIVE_UP_MS;
      attempt++
    ) {
      const reply = await api.send(method, path, body).catch(() => undefined);
      if (reply && reply.status < 300) {
        if (method !== 'GET') tally.acknowledged++;
        return reply.body;
      }
      // These writers are far quicker than people, and can reach a person's rate limit.
      if (reply?.status === 429) {
        attempt--;
        await sleep(1000);
        continue;
      }
      // The attempt that got no answer went through after all.
      if (reply?.status === 409 && attempt > 1) return undefined;
      if (reply && reply.status < 500) {
        throw new Error(
          `${method} ${path}, attempt ${attempt}: ${JSON.stringify(reply)}`,
        );
      }
      if (reply)
        errors.add(`${reply.status} ${reply.body.code}: ${reply.body.message}`);
      if (attempt === 1) tally.repeated++;
      tally.failedAttempts++;
      await sleep(100);
    }
    throw new Error(
      `${method} ${path} never recovered: ${[...errors].join('; ')}`,
    );
  }

  async function playOneIdea() {
    const [id, commentId, mediaId] = [randomUUID(), randomUUID(), randomUUID()];
    const path = `/ideas/${id}`;
    const change = async (method: string, action: string, fields: object) => {
      const { updatedAt } = await insist(author, 'GET', path);
      await insist(author, method, path + action, {
        expectedUpdatedAt: updatedAt,
        ...fields,
      });
    };

    await insist(author, 'POST', '/ideas', {
      id,
      title: 'Label the bins',
      relateText: 'Parts get mixed.',
    });
    await insist(author, 'POST', `${path}/submit`);
    await insist(author, 'POST', `${path}/collaborators`, {
      userId: partner.id,
    });
    await insist(partner, 'POST', `${path}/comments`, {
      id: commentId,
      text: 'Count me in.',
    });
    await insist(
      author,
      'POST',
      `${path}/media`,
      mediaForm(photo, { id: mediaId, step: 'relate' }),
    );
    for (const [step, fields] of Object.entries(STEP_FIELDS)) {
      if (step === 'verify') {
        await change('PATCH', '', fields);
        for (const verifier of verifiers) {
          await insist(verifier, 'POST', `${path}/votes`, {
            id: randomUUID(),
            vote: 'confirm',
          });
        }
      }
      await change('POST', '/advance', fields);
    }
    await insist(author, 'POST', '/redemptions', {
      id: randomUUID(),
      rewardId: reward.id,
    });
    ideas.push({ id, commentId, mediaId });
  }

  const writers = Promise.all(
    Array.from({ length: WRITERS }, async () => {
      while (!finishing) await playOneIdea();
    }),
  );
  // A failure surfaces at the next `progress` or `finish`.
  writers.catch(() => (finishing = true));

  async function expectBalance(person: Account, points: number) {
    const ledger = await everyItem(person, '/points');
    expect((await person.api.get('/points')).balance).toBe(points);
    expect(ledger.reduce((sum, { amount }) => sum + amount, 0)).toBe(points);
  }

  async function expectExactState() {
    for (const { id, commentId, mediaId } of ideas) {
      const idea = await author.api.get(`/ideas/${id}`);
      expect(idea).toMatchObject({ step: 'done', media: [{ id: mediaId }] });
      expect(await everyItem(author, `/ideas/${id}/comments`)).toMatchObject([
        { id: commentId },
      ]);
      const file = await fetch(new URL(idea.media[0].url, site.url));
      expect(file.status).toBe(200);
      expect((await file.arrayBuffer()).byteLength).toBe(
        idea.media[0].sizeBytes,
      );
    }
    const count = ideas.length;
    expect(await everyItem(author, '/ideas')).toHaveLength(count);
    expect(await everyItem(author, '/rewards')).toMatchObject([
      { stock: REWARD.stock - count },
    ]);
    await expectBalance(author, count * (EARNED.onIdea - REWARD.cost));
    await expectBalance(partner, count * EARNED.onIdea);
    for (const verifier of verifiers)
      await expectBalance(verifier, count * EARNED.verifier);
  }

  async function untilMore(kind: keyof typeof tally, count: number) {
    const target = tally[kind] + count;
    while (tally[kind] < target) await Promise.race([writers, sleep(5)]);
  }

  return {
    org,
    author,
    errors,
    /** Waits for this many more acknowledged writes. */
    progress: (writes: number) => untilMore('acknowledged', writes),
    /** Waits for this many more attempts that the server fails. */
    failures: (attempts: number) => untilMore('failedAttempts', attempts),
    /** Lets the ideas in hand reach done, checks that nothing is lost or doubled, and prints the figures. */
    async finish(title: string) {
      finishing = true;
      await writers;
      await expectExactState();
      console.log(
        `${title}: ${tally.acknowledged} writes acknowledged, ${tally.repeated} requests repeated, ${ideas.length} ideas done, none lost or doubled`,
        ...[...errors].map((error) => `\n  meanwhile: ${error}`),
      );
    },
  };
}
