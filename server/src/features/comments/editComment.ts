import type { Comment, CommentEditBody } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { announce } from '../idea/activity.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { tell } from '../idea/tell.ts';
import { lockComment } from './lockComment.ts';
import { presentComment, refuseIfRemoved } from './queries.ts';
import { withTypedMentions } from './typedMentions.ts';
import { checkedChange } from '../../platform/http/conflicts.ts';

/** Only people whom the edit newly mentions are told. */
export function editComment(
  scope: CallerScope,
  id: string,
  body: CommentEditBody,
): Promise<Comment> {
  return transact(scope, async (tx) => {
    const { idea, comment } = await lockComment(tx, id);
    if (comment.authorId !== tx.caller.id)
      throw refusal('forbidden.editComment');
    refuseIfArchived(idea);
    refuseIfRemoved(comment);
    const isNew = (userId: string) => !comment.mentionIds.includes(userId);
    const pickedIds = [...new Set(body.mentionIds ?? comment.mentionIds)];
    await requirePeople(tx, pickedIds.filter(isNew));

    const { text } = checkedChange(comment, body);
    const mentionIds = await withTypedMentions(tx, text, pickedIds);
    const addedIds = mentionIds.filter(isNew);
    const editedAt =
      text === comment.text ? comment.editedAt : tx.now.toISOString();
    await tx.db
      .updateTable('comments')
      .set({ text, mentionIds, editedAt })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await tell(tx, idea, 'mentioned', addedIds, { commentId: id });
    announce(tx, idea, 'comments');
    return presentComment(tx, idea, { ...comment, text, mentionIds, editedAt });
  });
}
