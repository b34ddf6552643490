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
const DAYS_UNTIL_SECOND_CALL = 10;

/** Those who confirmed it know what to look for. Then come others who could have voted and did not pass. */
async function chooseFirstPeers(tx: Write, idea: IdeaRow): Promise<string[]> {
  const barred = barredFromVoting(idea);
  const confirmers = await lookUpPeople(tx, idea.confirmerIds);
  const confirmerIds = idea.confirmerIds.filter(
    (id) => confirmers.isActive(id) && !barred.includes(id),
  );
  const { candidateIds } = await findVerifiers(tx, { ...idea, confirmerIds });
  return [...confirmerIds, ...candidateIds];
}

/** Silence counts as passing it on, so a team that has nobody else borrows the organization. */
async function chooseOtherPeers(
  tx: Write,
  idea: IdeaRow,
  silentIds: string[],
): Promise<string[]> {
  const passerIds = [...idea.passerIds, ...silentIds];
  const { candidateIds } = await findVerifiers(tx, { ...idea, passerIds });
  return candidateIds.filter((id) => !passerIds.includes(id));
}

const daysBefore = (now: Date, days: number): string =>
  new Date(now.getTime() - days * DAY_MS).toISOString();

/** Does nothing if the idea was archived, checked or called by another run since it was listed. */
async function callForCheck(tx: Write, id: string): Promise<void> {
  const { db, orgId, now } = tx;
  const idea = await lockIdeaForJob(tx, id);
  if (idea?.step !== 'done' || !idea.checkCallPending) return;
  const earlier = await db
    .selectFrom('check_requests')
    .select(['userId', 'askedAt'])
    .where((eb) => eb.and({ orgId, ideaId: id }))
    .execute();
  const patience = daysBefore(now, DAYS_UNTIL_SECOND_CALL);
  if (earlier.some(({ askedAt }) => askedAt > patience)) return;
  const silentIds = earlier.map(({ userId }) => userId);
  const isLastCall = silentIds.length > 0;
  const peerIds = (
    isLastCall
      ? await chooseOtherPeers(tx, idea, silentIds)
      : await chooseFirstPeers(tx, idea)
  ).slice(0, PEERS_ASKED);
  if (isLastCall) await updateIdea(tx, id, { checkCallPending: false });
  // With nobody for the first call, a later run tries again.
  if (peerIds.length === 0) return;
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
 * Asks peers about each idea that has been done for 30 days, and once more asks others if none
 * answers. One that is overdue by as long again is left alone, so that restoring an old backup
 * or idea floods nobody.
 */
export async function callForChecks(services: Services): Promise<void> {
  const daysAgo = (days: number) => daysBefore(services.clock.now(), days);
  const due = await services.database.system
    .selectFrom('ideas')
    .select(['orgId', 'id'])
    .where(sql<boolean>`step = 'done' and "checkCallPending"`)
    .where('completedAt', '<=', daysAgo(DAYS_UNTIL_CHECK))
    .where('completedAt', '>', daysAgo(2 * DAYS_UNTIL_CHECK))
    .where(
      sql<boolean>`not exists (select from check_requests
        where "orgId" = ideas."orgId" and "ideaId" = ideas.id and "askedAt" > ${daysAgo(DAYS_UNTIL_SECOND_CALL)})`,
    )
    .orderBy('completedAt')
    .execute();
  for (const { orgId, id } of due)
    await transact(scopeOf(services, orgId), (tx) => callForCheck(tx, id));
}
