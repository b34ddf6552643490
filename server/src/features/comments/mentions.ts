import { notFound } from '../../platform/http/errors.ts';
import type { CallerWrite, Scope } from '../../platform/scope.ts';
import type { IdeaHead } from '../ideas/queries.ts';
import { notify } from '../inbox/notify.ts';

/** Refuses anyone outside the organization. Someone deactivated since may be named, and is not told. */
export async function refuseStrangers(
  { db, orgId }: Scope,
  mentionIds: string[],
): Promise<void> {
  if (mentionIds.length === 0) return;
  const found = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', 'in', mentionIds)
    .execute();
  if (found.length < mentionIds.length)
    throw notFound('Someone whom this comment mentions');
}

export async function notifyMentioned(
  tx: CallerWrite,
  idea: Pick<IdeaHead, 'id' | 'title' | 'step'>,
  commentId: string,
  recipientIds: string[],
): Promise<void> {
  if (idea.step === 'draft') return;
  await notify(tx, {
    kind: 'mentioned',
    recipientIds,
    actorId: tx.caller.id,
    ideaId: idea.id,
    title: idea.title,
    commentId,
  });
}
