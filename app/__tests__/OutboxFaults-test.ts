import * as fc from 'fast-check';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { outboxActions } from '../src/reducers/outbox.reducer';
import {
  selectNextItem,
  selectUnsentCount,
} from '../src/reducers/outbox.selectors';
import { sessionEnded } from '../src/reducers/session.reducer';
import type { AppStore } from '../src/store';
import { killApp, resetPhone, signInAs, startApp, until } from './support/app';
import { lostConnection, network } from './support/network';
import { newOrganization } from './support/server';
import { comment, queueOf, submitDraft, typeDraft } from './support/work';

jest.mock('../src/helpers/wait', () => ({
  ...jest.requireActual('../src/helpers/wait'),
  backoffMs: () => 5,
}));

const fault = fc.constantFrom(
  'none',
  'none',
  'lost request',
  'lost reply',
  'lost reply',
  'saved, then 502',
  408,
  429,
  500,
  503,
  401,
);
const step = fc.record({
  act: fc.constantFrom(
    'comment',
    'comment',
    'comment',
    'draft',
    'edit',
    'submit',
    'submit',
    'discard',
    'offline',
    'online',
    'online',
    'restart',
    'hand over',
  ),
  /** How many writes the outbox may start before the next step. */
  writes: fc.constantFrom(0, 1, 1, 3),
});
const scenario = fc.record({
  steps: fc.array(step, { minLength: 15, maxLength: 30 }),
  faults: fc.array(fault, { minLength: 10, maxLength: 30 }),
});

const refusal = (status: number) =>
  Response.json({ code: 'fault', message: 'A fault' }, { status });

function isOutboxIdle(store: AppStore) {
  const state = store.getState();
  return !state.connection.online || selectNextItem(state) === undefined;
}

test('whatever goes wrong, each item arrives once, in order, as its author', async () => {
  const org = await newOrganization();
  const people = [await org.add('Ana Lima'), await org.add('Ben Okoro')];
  const struck = new Set<unknown>();

  const property = fc.asyncProperty(scenario, async ({ steps, faults }) => {
    await resetPhone();
    const idea = await ideaAt('relate', { author: org.admin });
    /** Per person: comments and submits as written, and as they first reached the server. */
    const written = new Map(people.map((person) => [person, [] as string[]]));
    const arrived = new Map(
      people.map((person) => [person, new Set<string>()]),
    );
    const drafts: { id: string; by: Account; title: string; state: string }[] =
      [];

    const coming = [...faults];
    let writesStarted = 0;
    const inFlight: Promise<unknown>[] = [];
    network.intercept(async (request, send) => {
      if (request.method === 'GET') return send();
      writesStarted += 1;
      const next = coming.shift() ?? 'none';
      struck.add(next);
      if (next === 'lost request') throw lostConnection();
      if (typeof next === 'number') return refusal(next);

      const sender = people.find(
        ({ token }) =>
          request.headers.get('authorization') === `Bearer ${token}`,
      )!;
      const [, ideaId, action] =
        /ideas\/(.*)\/(comments|submit)$/.exec(request.url) ?? [];
      if (action) {
        arrived
          .get(sender)!
          .add(
            action === 'submit' ? ideaId! : (await request.clone().json()).text,
          );
      }
      const reply = send();
      inFlight.push(reply);
      const response = await reply;
      if (next === 'lost reply') throw lostConnection();
      return next === 'saved, then 502' ? refusal(502) : response;
    });

    let holder = people[0]!;
    let store = await startApp({ as: holder });
    const signInIfAsked = async () => {
      while (store.getState().session.status !== 'signedIn')
        await signInAs(store, holder);
    };
    async function handOver() {
      // Unlike Sign out, this leaves the token valid for the person's next turn.
      store.dispatch(sessionEnded({ notice: null }));
      holder = people.find((person) => person !== holder)!;
      await signInIfAsked();
    }

    for (const [index, { act, writes }] of steps.entries()) {
      await signInIfAsked();
      const text = `${holder.name} wrote ${index}`;
      const open = drafts.findLast(
        ({ by, state }) => by === holder && state === 'draft',
      );
      if (act === 'comment') {
        comment(store, idea.id, text);
        written.get(holder)!.push(text);
      } else if (
        act === 'draft' ||
        (!open && ['edit', 'submit'].includes(act))
      ) {
        const id = typeDraft(store, { title: text, relateText: 'A problem' });
        store.dispatch(outboxActions.saveQueued({ id, now: Date.now() }));
        drafts.push({ id, by: holder, title: text, state: 'draft' });
      } else if (act === 'edit' && open) {
        typeDraft(store, { title: text }, open.id);
        open.title = text;
      } else if (act === 'submit' && open) {
        submitDraft(store, open.id);
        open.state = 'relate';
        written.get(holder)!.push(open.id);
      } else if (act === 'discard' && open) {
        store.dispatch(
          outboxActions.draftDiscarded({ id: open.id, now: Date.now() }),
        );
        open.state = 'discarded';
      } else if (act === 'offline') network.goOffline();
      else if (act === 'online') network.goOnline();
      else if (act === 'restart') store = await startApp();
      else if (act === 'hand over') await handOver();
      const enough = writesStarted + writes;
      await until(() => writesStarted >= enough || isOutboxIdle(store));
    }

    network.goOnline();
    for (let turn = 0; turn < people.length; turn++) {
      await handOver();
      // A 401 empties the state too, so only a signed-in store shows that all was sent.
      await until(async () => {
        await signInIfAsked();
        return (
          queueOf(store).length === 0 &&
          selectUnsentCount(store.getState()) === 0
        );
      });
    }
    await killApp();
    await Promise.allSettled(inFlight);

    const { items: comments } = await org.admin.api.get(
      `/ideas/${idea.id}/comments`,
    );
    for (const person of people) {
      const wanted = written.get(person)!;
      expect([...arrived.get(person)!]).toEqual(wanted);
      expect(
        comments
          .filter(({ authorId }: any) => authorId === person.id)
          .map(({ text }: any) => text),
      ).toEqual(wanted.filter((entry) => entry.includes('wrote')));
    }
    for (const { id, by, title, state } of drafts) {
      expect(await by.api.send('GET', `/ideas/${id}`)).toMatchObject(
        state === 'discarded'
          ? { status: 404 }
          : { body: { title, step: state, authorId: by.id } },
      );
    }
  });

  await fc.assert(property, {
    seed: 35,
    numRuns: Number(process.env.OUTBOX_RUNS ?? 12),
    endOnFailure: true,
  });
  expect(struck.size).toBe(9);
}, 600_000);
