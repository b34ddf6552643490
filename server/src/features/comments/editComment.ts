import type { Comment, CommentEditBody } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { transact, type CallerScope } from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { notifyMentioned } from './mentions.ts';
import { lockComment, presentComment, refuseIfRemoved } from './queries.ts';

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
    const mentionIds = [...new Set(body.mentionIds ?? comment.mentionIds)];
    const addedIds = mentionIds.filter(
      (userId) => !comment.mentionIds.includes(userId),
    );
    await requirePeople(tx, addedIds);

    const { text } = body;
    const editedAt =
      text === comment.text ? comment.editedAt : tx.now.toISOString();
    await tx.db
      .updateTable('comments')
      .set({ text, mentionIds, editedAt })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await notifyMentioned(tx, idea, id, addedIds);
    announce(tx, idea, 'comments');
    return presentComment(tx, { ...comment, text, mentionIds, editedAt });
  });
}
