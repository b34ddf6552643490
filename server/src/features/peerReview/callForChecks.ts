import { barredFromVoting, DAY_MS, DAYS_UNTIL_CHECK } from '@frontline/core';
import { sql } from 'kysely';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { lookUpPeople } from '../directory/people.ts';
import { announce } from '../idea/activity.ts';
import { lockIdeaForJob } from '../idea/lock.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { updateIdea } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';
import { findVerifiers } from '../idea/verifiers.ts';

const PEERS_ASKED = 5;

/** Those who confirmed it know what to look for. Then come others who could have voted and did not pass. */
async function choosePeers(tx: Write, idea: IdeaRow): Promise<string[]> {
  const barred = barredFromVoting(idea);
  const confirmers = await lookUpPeople(tx, idea.confirmerIds);
  const confirmerIds = idea.confirmerIds.filter(
    (id) => confirmers.isActive(id) && !barred.includes(id),
  );
  const { candidateIds } = await findVerifiers(tx, { ...idea, confirmerIds });
  return [...confirmerIds, ...candidateIds].slice(0, PEERS_ASKED);
}

/** Does nothing if the idea was archived, checked or called by another run since it was listed. */
async function callForCheck(tx: Write, id: string): Promise<void> {
  const { db, orgId, now } = tx;
  const idea = await lockIdeaForJob(tx, id);
  if (idea?.step !== 'done' || !idea.checkCallPending) return;
  const peerIds = await choosePeers(tx, idea);
  // With nobody to ask, a later run tries again.
  if (peerIds.length === 0) return;
  await updateIdea(tx, id, { checkCallPending: false });
  await db
    .insertInto('check_requests')
    .values(
      peerIds.map((userId) => ({
        orgId,
        ideaId: id,
        userId,
        askedAt: now.toISOString(),
      })),
    )
    .execute();
  await tell(tx, idea, 'check_wanted', peerIds);
  announce(tx, idea, 'idea');
}

/**
 * Asks peers, once, about each idea that has been done for 30 days. One that is overdue by
 * as long again is left alone, so that restoring an old backup or idea floods nobody.
 */
export async function callForChecks(services: Services): Promise<void> {
  const daysAgo = (days: number): string =>
    new Date(services.clock.now().getTime() - days * DAY_MS).toISOString();
  const due = await services.database.system
    .selectFrom('ideas')
    .select(['orgId', 'id'])
    .where(sql<boolean>`step = 'done' and "checkCallPending"`)
    .where('completedAt', '<=', daysAgo(DAYS_UNTIL_CHECK))
    .where('completedAt', '>', daysAgo(2 * DAYS_UNTIL_CHECK))
    .orderBy('completedAt')
    .execute();
  for (const { orgId, id } of due)
    await transact(scopeOf(services, orgId), (tx) => callForCheck(tx, id));
}
