import {
  type Concern,
  DAY_MS,
  MAX_CONCERNS_A_DAY,
  MAX_OPEN_CONCERNS_EACH,
  mayCloseConcern,
  type NewConcernBody,
  peopleOn,
} from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { activityTime, announce, recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { addToTimeline } from '../idea/timeline.ts';
import { listCopiesInUse, listOverseers } from './audience.ts';
import { findConcern, getConcern } from './concernViews.ts';
import { lockIdeaUnlessReplayed } from './replays.ts';

/** Tells all whom the idea's safety concerns: its people, who oversees its team, and whoever has copied it. */
async function spreadNews(
  tx: CallerWrite,
  idea: IdeaRow,
  kind: 'concern_raised' | 'concern_closed',
  { raiserId, text }: { raiserId: string; text: string | null },
): Promise<void> {
  const change = kind === 'concern_raised' ? 1 : -1;
  await recordActivity(tx, idea, 'idea', {
    openConcernCount: idea.openConcernCount + change,
  });
  await addToTimeline(tx, idea, { kind, note: text });
  const copies = await listCopiesInUse(tx, idea.id);
  for (const copy of copies) announce(tx, copy, 'idea');
  await tell(
    tx,
    idea,
    kind,
    [
      raiserId,
      ...[idea, ...copies].flatMap(peopleOn),
      ...(await listOverseers(tx, idea.teamId)),
    ],
    { detail: text },
  );
}

async function addConcern(
  tx: CallerWrite,
  idea: IdeaRow,
  { id, text }: { id: string; text: string | null },
): Promise<void> {
  const raiserId = tx.caller.id;
  await tx.db
    .insertInto('concerns')
    .values({
      orgId: tx.orgId,
      id,
      ideaId: idea.id,
      authorId: raiserId,
      text,
      createdAt: activityTime(tx, idea),
    })
    .execute();
  await spreadNews(tx, idea, 'concern_raised', { raiserId, text });
}

/** No limit applies, since the team has to send a result again before each further reject. */
export async function raiseConcernOfReject(
  tx: CallerWrite,
  ideaId: string,
  text: string | null,
): Promise<void> {
  const idea = await lockIdea(tx, ideaId);
  await addConcern(tx, idea, { id: crypto.randomUUID(), text });
}

async function refusePastLimits(
  tx: CallerWrite,
  ideaId: string,
): Promise<void> {
  const { db, orgId, caller, now } = tx;
  await lockKey(tx, `concerns of ${caller.id}`);
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  const { open, today } = await db
    .selectFrom('concerns')
    .select([
      sql<number>`count(*) filter (where "ideaId" = ${ideaId} and "closedAt" is null)`.as(
        'open',
      ),
      sql<number>`count(*) filter (where "createdAt" > ${dayAgo})`.as('today'),
    ])
    .where((eb) => eb.and({ orgId, authorId: caller.id }))
    .executeTakeFirstOrThrow();
  if (open >= MAX_OPEN_CONCERNS_EACH)
    throw refusal('too_many_concerns.open', { limit: open });
  if (today >= MAX_CONCERNS_A_DAY)
    throw refusal('too_many_requests.concerns', { limit: today });
}

/** Leaves `updatedAt` alone, so that it holds up no step. */
export async function raiseConcern(
  scope: CallerScope,
  ideaId: string,
  { id = crypto.randomUUID(), text }: NewConcernBody,
): Promise<Concern> {
  await transact(scope, async (tx) => {
    const idea = await lockIdeaUnlessReplayed(tx, 'concerns', { id, ideaId });
    if (!idea) return;
    refuseIfArchived(idea);
    if (idea.step === 'draft') throw refusal('draft.concern');
    await refusePastLimits(tx, ideaId);
    await addConcern(tx, idea, { id, text });
  });
  return getConcern(scope, id);
}

/** Works on an archived idea too, whose copies would otherwise carry the warning for good. */
export async function closeConcern(
  scope: CallerScope,
  id: string,
  note: string,
): Promise<Concern> {
  await transact(scope, async (tx) => {
    const idea = await lockIdea(tx, (await findConcern(tx, id)).ideaId);
    // Read again, now that nobody else can be closing it.
    const { authorId, closedBy } = await findConcern(tx, id);
    if (closedBy === tx.caller.id) return;
    if (!mayCloseConcern(tx.caller, authorId))
      throw refusal('forbidden.closeConcern');
    if (closedBy) {
      const people = await lookUpPeople(tx, [closedBy]);
      const name = people.person(closedBy).displayName;
      throw refusal('already_settled.concern', { name });
    }
    await tx.db
      .updateTable('concerns')
      .set({ note, closedBy: tx.caller.id, closedAt: activityTime(tx, idea) })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await spreadNews(tx, idea, 'concern_closed', {
      raiserId: authorId,
      text: note,
    });
  });
  return getConcern(scope, id);
}
