import type { CallerWrite } from '../../platform/scope.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { notify } from '../inbox/notify.ts';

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
