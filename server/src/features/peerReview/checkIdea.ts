import {
  type Check,
  type NewCheckBody,
  peopleOn,
  whyNotCheck,
} from '@frontline/core';
import { HttpError } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { retally } from '../dashboard/tallies.ts';
import { activityTime, recordActivity } from '../idea/activity.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listOverseers } from './audience.ts';
import { findOwnLastCheckAt, getCheck } from './checkViews.ts';
import { lockIdeaUnlessReplayed } from './replays.ts';

/** One answer is enough, so nobody else stays asked. */
async function endRequests(tx: CallerWrite, idea: IdeaRow): Promise<void> {
  await tx.db
    .deleteFrom('check_requests')
    .where('orgId', '=', tx.orgId)
    .where('ideaId', '=', idea.id)
    .execute();
}

/** Says whether a done idea still works. The latest check stands, and none pays. */
export async function checkIdea(
  scope: CallerScope,
  ideaId: string,
  { id = crypto.randomUUID(), outcome, comment = null }: NewCheckBody,
): Promise<Check> {
  await transact(scope, async (tx) => {
    const { db, orgId, caller, now } = tx;
    const idea = await lockIdeaUnlessReplayed(tx, 'checks', { id, ideaId });
    if (!idea) return;
    const reason = whyNotCheck(caller.id, idea, {
      now,
      ownLastCheckAt: await findOwnLastCheckAt(tx, ideaId),
    });
    if (reason) throw new HttpError(reason);
    await db
      .insertInto('checks')
      .values({
        orgId,
        id,
        ideaId,
        authorId: caller.id,
        outcome,
        comment,
        createdAt: activityTime(tx, idea),
      })
      .execute();
    const columns = { holdOutcome: outcome, checkCallPending: false };
    await recordActivity(tx, idea, 'idea', columns);
    await endRequests(tx, idea);
    await addToTimeline(tx, idea, { kind: outcome, note: comment });
    // A month on, the idea's own people may have left, and a slip needs someone to take it up.
    const overseerIds =
      outcome === 'slipped' ? await listOverseers(tx, idea.teamId) : [];
    await tell(tx, idea, outcome, [...peopleOn(idea), ...overseerIds], {
      detail: comment,
    });
    await retally(tx, idea, { ...idea, ...columns });
  });
  return getCheck(scope, ideaId, id);
}
