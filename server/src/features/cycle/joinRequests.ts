import {
  isCycleStep,
  isOnIdea,
  needsAdminForPeople,
  peopleOn,
} from '@frontline/core';
import {
  type CallerScope,
  type CallerWrite,
  transact,
  type Write,
} from '../../platform/scope.ts';
import { listAdminIds } from '../audit/admins.ts';
import { lookUpPeople } from '../directory/people.ts';
import { announce, markAnswered } from '../idea/activity.ts';
import { abilitiesOf, requireOnIdea } from '../idea/authorise.ts';
import { lockIdea, lockIdeaForJob } from '../idea/lock.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { notify } from '../inbox/notify.ts';
import { findColleague, lockOpenIdea } from './people.ts';

/** Gives whether there was one. */
export async function dropJoinRequest(
  { db, orgId }: CallerWrite,
  ideaId: string,
  userId: string,
): Promise<boolean> {
  const dropped = await db
    .deleteFrom('join_requests')
    .where((eb) => eb.and({ orgId, ideaId, userId }))
    .returning('userId')
    .executeTakeFirst();
  return dropped !== undefined;
}

async function isLeftToAdmins(tx: Write, idea: IdeaRow): Promise<boolean> {
  const { isActive } = await lookUpPeople(tx, peopleOn(idea));
  return needsAdminForPeople(idea, isActive);
}

export function askToJoin(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockOpenIdea(tx, id);
    if (isOnIdea(tx.caller.id, idea)) return;
    const isNew = await tx.db
      .insertInto('join_requests')
      .values({
        orgId: tx.orgId,
        ideaId: id,
        userId: tx.caller.id,
        createdAt: tx.now.toISOString(),
      })
      .onConflict((clash) => clash.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (!isNew) return;
    await markAnswered(tx, idea);
    announce(tx, idea, 'idea');
    const adminIds = (await isLeftToAdmins(tx, idea))
      ? await listAdminIds(tx)
      : [];
    await tell(tx, idea, 'join_requested', [...peopleOn(idea), ...adminIds]);
  });
}

/** Withdraws one's own request to join, or declines another's. */
export function endJoinRequest(
  scope: CallerScope,
  id: string,
  userId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, id);
    await findColleague(tx, userId);
    if (
      userId !== tx.caller.id &&
      !(await abilitiesOf(tx, idea)).answerRequests
    )
      requireOnIdea(tx, idea, 'declineRequest');
    if (!(await dropJoinRequest(tx, id, userId))) return;
    announce(tx, idea, 'idea');
    await tell(tx, idea, 'join_declined', [userId]);
  });
}

/** Tells the admins of the locked idea's open requests, if its own people can no longer accept them. */
export async function handRequestsToAdmins(
  tx: Write,
  idea: IdeaRow,
): Promise<void> {
  if (!(await isLeftToAdmins(tx, idea))) return;
  const requests = await tx.db
    .selectFrom('join_requests')
    .select('userId')
    .where((eb) => eb.and({ orgId: tx.orgId, ideaId: idea.id }))
    .orderBy('createdAt')
    .execute();
  const askerIds = requests.map(({ userId }) => userId);
  const { isActive } = await lookUpPeople(tx, askerIds);
  const askerId = askerIds.find((id) => isActive(id));
  if (!askerId) return;
  await notify(tx, {
    kind: 'join_requested',
    recipientIds: await listAdminIds(tx),
    actorId: askerId,
    ideaId: idea.id,
    title: idea.title,
  });
}

/** Call once a person is deactivated, so that no request to join their ideas waits for them. */
export async function forwardJoinRequests(
  tx: Write,
  userId: string,
): Promise<void> {
  const asked = await tx.db
    .selectFrom('idea_people')
    .innerJoin('join_requests', (join) =>
      join
        .onRef('join_requests.orgId', '=', 'idea_people.orgId')
        .onRef('join_requests.ideaId', '=', 'idea_people.ideaId'),
    )
    .select('idea_people.ideaId')
    .distinct()
    .where('idea_people.orgId', '=', tx.orgId)
    .where('idea_people.userId', '=', userId)
    .execute();
  for (const { ideaId } of asked) {
    const idea = await lockIdeaForJob(tx, ideaId);
    if (idea && isCycleStep(idea.step)) await handRequestsToAdmins(tx, idea);
  }
}
