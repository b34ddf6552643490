import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { type CommentRow, findComment } from './queries.ts';

/** Locks the comment's idea, then reads the comment as it stands under that lock. */
export async function lockComment(
  tx: CallerWrite,
  id: string,
): Promise<{ idea: IdeaHead; comment: CommentRow }> {
  const unlocked = await findComment(tx, id);
  if (!unlocked) throw refusal('not_found.comment');
  const idea = await lockIdeaHead(tx, unlocked.comment.ideaId);
  const found = await findComment(tx, id);
  if (!found || found.deleted) throw refusal('not_found.comment');
  return { idea, comment: found.comment };
}
