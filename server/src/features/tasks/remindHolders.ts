import { DAY_MS, isStalled, peopleOn } from '@frontline/core';
import { sql } from 'kysely';
import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { stalledAt } from '../idea/conditions.ts';
import { lockIdeaForJob } from '../idea/lock.ts';
import { tell } from '../idea/tell.ts';
import { listHolderIds } from './holders.ts';
import { listAwaitedTasks } from './waiting.ts';

async function remind(
  tx: Write,
  { id, stallDays }: { id: string; stallDays: number },
): Promise<void> {
  const idea = await lockIdeaForJob(tx, id);
  if (!idea || !isStalled(idea, stallDays, tx.now)) return;
  const now = tx.now.toISOString();
  const askedBefore = tx.now.getTime() - stallDays * DAY_MS;
  const late = (await listAwaitedTasks(tx, idea)).filter(
    ({ askedAt, createdAt, promisedDate, remindedAt }) =>
      Date.parse(askedAt ?? createdAt) <= askedBefore &&
      (promisedDate === null || promisedDate < now.slice(0, 10)) &&
      (remindedAt === null || remindedAt < idea.updatedAt),
  );
  const holderIds: string[] = [];
  for (const task of late) {
    const ids = await listHolderIds(tx, task);
    // A team may have emptied since it was asked. Then the idea's people must ask elsewhere.
    holderIds.push(...(ids.length > 0 ? ids : peopleOn(idea)));
    await tx.db
      .updateTable('tasks')
      .set({ remindedAt: now })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', task.id)
      .execute();
  }
  await tell(tx, idea, 'stalled', holderIds, { detail: late[0]?.text });
}

/**
 * Reminds those whom a stalled idea waits on, once for each task and standstill. A task has a clock
 * of its own, since help is often asked for an idea that has long stood still. A promise is waited out.
 */
export async function remindTaskHolders(services: Services): Promise<void> {
  const waiting = await services.database.system
    .selectFrom('ideas')
    .innerJoin('organizations', 'organizations.id', 'ideas.orgId')
    .select(['orgId', 'ideas.id', 'stallDays'])
    .where(
      sql<boolean>`("waitingOnTeamId" is not null or "waitingOnUserId" is not null)`,
    )
    .where(stalledAt(services.clock.now(), sql.ref('stallDays')))
    .where(
      sql<boolean>`exists (select from tasks where "orgId" = ideas."orgId" and "ideaId" = ideas.id and not done
        and ("teamId" is not null or "askedAsOutsider") and ("remindedAt" is null or "remindedAt" < ideas."updatedAt"))`,
    )
    .execute();
  for (const idea of waiting)
    await transact(scopeOf(services, idea.orgId), (tx) => remind(tx, idea));
}
