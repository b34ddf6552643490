import type { ReactionBody } from '@frontline/core';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { lockComment } from './lockComment.ts';
import { refuseIfRemoved } from './queries.ts';

/** A reaction notifies nobody and leaves the Feed's order alone. */
export function react(
  scope: CallerScope,
  commentId: string,
  { emoji, mine }: ReactionBody,
): Promise<void> {
  return transact(scope, async (tx) => {
    const { idea, comment } = await lockComment(tx, commentId);
    refuseIfArchived(idea);
    refuseIfRemoved(comment);
    const reaction = {
      orgId: tx.orgId,
      commentId,
      emoji,
      userId: tx.caller.id,
    };
    const change = mine
      ? tx.db
          .insertInto('comment_reactions')
          .values(reaction)
          .onConflict((clash) => clash.doNothing())
      : tx.db.deleteFrom('comment_reactions').where((row) => row.and(reaction));
    await change.execute();
    announce(tx, idea, 'comments');
  });
}
