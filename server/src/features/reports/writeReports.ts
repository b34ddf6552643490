import { DAY_MS, MAX_REPORTS_A_DAY, type ReportBody } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { listAdminIds } from '../audit/admins.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lockComment } from '../comments/lockComment.ts';
import { refuseIfRemoved } from '../comments/queries.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { markReportsSettled } from '../inbox/markReportsSettled.ts';
import { notify } from '../inbox/notify.ts';
import { findMediaRow } from '../media/queries.ts';

async function lockTarget(
  tx: CallerWrite,
  { targetType, targetId }: ReportBody,
): Promise<{ idea: IdeaHead; editedAt: string | null }> {
  if (targetType === 'comment') {
    const { idea, comment } = await lockComment(tx, targetId);
    refuseIfRemoved(comment);
    return { idea, editedAt: comment.editedAt };
  }
  const media = await findMediaRow(tx, targetId);
  if (!media) throw refusal('not_found.media');
  return { idea: await lockIdeaHead(tx, media.ideaId), editedAt: null };
}

async function refuseFlood(tx: CallerWrite): Promise<void> {
  const { db, orgId, caller, now } = tx;
  await lockKey(tx, `reports of ${caller.id}`);
  const { count } = await db
    .selectFrom('reports')
    .select(sql<number>`count(*)`.as('count'))
    .where('orgId', '=', orgId)
    .where('reporterId', '=', caller.id)
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS).toISOString())
    .executeTakeFirstOrThrow();
  if (count >= MAX_REPORTS_A_DAY)
    throw refusal('too_many_requests.reports', { limit: MAX_REPORTS_A_DAY });
}

/**
 * The admins are told when a thing enters their list, and not again while it is there. A person
 * reports a thing once, unless it is a comment that was edited after their report was dismissed.
 */
export function report(scope: CallerScope, body: ReportBody): Promise<void> {
  const { targetType, targetId, reason = null } = body;
  return transact(scope, async (tx) => {
    const { db, orgId, caller, now } = tx;
    const { idea, editedAt } = await lockTarget(tx, body);
    if (idea.step === 'draft') throw refusal('forbidden.reportDraft');
    const target = { orgId, targetId, targetType };
    const earlier = await db
      .selectFrom('reports')
      .select(['reporterId', 'dismissedAt'])
      .where((row) => row.and(target))
      .execute();
    const own = earlier.find(({ reporterId }) => reporterId === caller.id);
    const isEditedSince =
      own?.dismissedAt && editedAt && editedAt >= own.dismissedAt;
    if (own && !isEditedSince) return;
    await refuseFlood(tx);

    const fields = { reason, createdAt: now.toISOString(), dismissedAt: null };
    await db
      .insertInto('reports')
      .values({ ...target, ...fields, reporterId: caller.id, ideaId: idea.id })
      .onConflict((known) =>
        known
          .columns(['orgId', 'targetId', 'targetType', 'reporterId'])
          .doUpdateSet(fields),
      )
      .execute();
    const adminIds = await listAdminIds(tx);
    tx.publish({ type: 'admin' }, adminIds);
    if (earlier.some(({ dismissedAt }) => dismissedAt === null)) return;
    // Without the idea's id, so that opening the idea neither reads this notice nor hides others behind it.
    await notify(tx, {
      kind: 'reported',
      recipientIds: adminIds,
      actorId: caller.id,
      ideaId: null,
      reportedId: targetId,
      title: idea.title,
      detail: reason,
    });
  });
}

/** Keeps a reported thing, and closes its reports. Doing so twice changes nothing. */
export function dismissReports(
  scope: CallerScope,
  targetId: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { db, orgId, now } = tx;
    const { ideaId, targetType } = await db
      .selectFrom('reports')
      .select(['ideaId', 'targetType'])
      .where((row) => row.and({ orgId, targetId }))
      .executeTakeFirstOrThrow(() => refusal('not_found.report'));
    const { title } = await lockIdeaHead(tx, ideaId);
    const { numUpdatedRows } = await db
      .updateTable('reports')
      .set({ dismissedAt: now.toISOString() })
      .where((row) => row.and({ orgId, targetId }))
      .where('dismissedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await markReportsSettled(tx, [targetId]);
    await recordAdminAction(tx, 'log.reportDismissed', { targetType, title });
  });
}
