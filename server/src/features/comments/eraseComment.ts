import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lookUpPeople } from '../directory/people.ts';
import { announce } from '../idea/activity.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { removeForGood } from '../idea/removals.ts';
import { updateIdea } from '../idea/row.ts';
import { markReportsSettled } from '../inbox/markReportsSettled.ts';
import { removeMediaOfParent } from '../media/changeMedia.ts';
import { lockComment } from './lockComment.ts';
import { findComment, refuseIfRemoved } from './queries.ts';

async function erase(
  tx: CallerWrite,
  idea: IdeaHead,
  id: string,
  mark: { deleted: true } | { removedReason: string },
): Promise<void> {
  const { db, orgId } = tx;
  await removeMediaOfParent(tx, idea, id);
  await markReportsSettled(tx, [id]);
  await db
    .updateTable('comments')
    .set({ ...mark, text: '', mentionIds: [], editedAt: null })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  await db
    .deleteFrom('comment_reactions')
    .where('orgId', '=', orgId)
    .where('commentId', '=', id)
    .execute();
}

/** An author takes back their own comment, which leaves no trace in the thread. */
export async function deleteComment(
  scope: CallerScope,
  id: string,
): Promise<void> {
  const wasThere = await removeForGood(scope, id, findComment, async (tx) => {
    const { idea, comment } = await lockComment(tx, id);
    if (comment.authorId !== tx.caller.id)
      throw refusal('forbidden.deleteComment');
    refuseIfArchived(idea);
    refuseIfRemoved(comment);
    await erase(tx, idea, id, { deleted: true });
    await updateIdea(tx, idea.id, { commentCount: sql`"commentCount" - 1` });
    announce(tx, idea, 'comments');
  });
  if (!wasThere) throw refusal('not_found.comment');
}

/** An admin replaces a comment with the reason, on an archived idea too, since those can still be read. */
export function removeComment(
  scope: CallerScope,
  id: string,
  reason: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { idea, comment } = await lockComment(tx, id);
    if (comment.removedReason !== null) return;
    await erase(tx, idea, id, { removedReason: reason });
    const people = await lookUpPeople(tx, [comment.authorId]);
    const { displayName } = people.person(comment.authorId);
    await recordAdminAction(tx, 'log.commentRemoved', {
      author: displayName,
      title: idea.title,
      reason,
    });
    announce(tx, idea, 'comments');
  });
}
