import { type Comment, type NewCommentBody, peopleOn } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { activityTime, recordActivity } from '../idea/activity.ts';
import { lockIdeaHead } from '../idea/lock.ts';
import { type IdeaHead, refuseIfArchived } from '../idea/queries.ts';
import { refuseIfRemovedId } from '../idea/removals.ts';
import { tell } from '../idea/tell.ts';
import {
  type CommentRow,
  findComment,
  presentComment,
  presentNewComment,
} from './queries.ts';
import { withTypedMentions } from './typedMentions.ts';
import { lockKey } from '../../platform/lockKey.ts';

type NewComment = Pick<
  CommentRow,
  'id' | 'ideaId' | 'authorId' | 'text' | 'mentionIds' | 'createdAt'
>;

const insertComment = prepare(
  (
    db,
    {
      orgId,
      id,
      ideaId,
      authorId,
      text,
      mentionIds,
      createdAt,
    }: Params<NewComment & { orgId: string }>,
  ) =>
    db
      .insertInto('comments')
      .values({ orgId, id, ideaId, authorId, text, mentionIds, createdAt }),
);

/** What the same request stored before. Refuses an id that is someone else's, or was withdrawn. */
async function findReplayed(
  tx: CallerWrite,
  ideaId: string,
  id: string,
): Promise<CommentRow | undefined> {
  const earlier = (await findComment(tx, id))?.comment;
  if (!earlier) await refuseIfRemovedId(tx, id);
  if (
    earlier &&
    (earlier.authorId !== tx.caller.id || earlier.ideaId !== ideaId)
  )
    throw refusal('id_taken.comment');
  return earlier;
}

async function storeComment(
  tx: CallerWrite,
  ideaId: string,
  body: NewCommentBody,
): Promise<{ idea: IdeaHead; row: CommentRow; isNew: boolean }> {
  if (body.id) await lockKey(tx, body.id);
  const idea = await lockIdeaHead(tx, ideaId);
  const replayed = body.id && (await findReplayed(tx, ideaId, body.id));
  if (replayed) return { idea, row: replayed, isNew: false };
  const { id = crypto.randomUUID(), text } = body;
  const pickedIds = [...new Set(body.mentionIds)];
  await requirePeople(tx, pickedIds);
  refuseIfArchived(idea);
  const mentionIds = await withTypedMentions(tx, text, pickedIds);

  const comment = {
    id,
    ideaId,
    authorId: tx.caller.id,
    text,
    mentionIds,
    createdAt: activityTime(tx, idea),
  };
  await insertComment(tx.db, { ...comment, orgId: tx.orgId });
  await recordActivity(tx, idea, 'comments', {
    commentCount: sql`"commentCount" + 1`,
  });
  const unmentioned = peopleOn(idea).filter(
    (userId) => !mentionIds.includes(userId),
  );
  await tell(tx, idea, 'commented', unmentioned, { commentId: id });
  await tell(tx, idea, 'mentioned', mentionIds, { commentId: id });
  const row = {
    ...comment,
    reactions: null,
    removedReason: null,
    editedAt: null,
  };
  return { idea, row, isNew: true };
}

/** Sending the same id again gives the first result, even on an idea that was archived since. */
export async function postComment(
  scope: CallerScope,
  ideaId: string,
  body: NewCommentBody,
): Promise<Comment> {
  const { idea, row, isNew } = await transact(scope, (tx) =>
    storeComment(tx, ideaId, body),
  );
  return isNew
    ? presentNewComment(scope, row)
    : presentComment(scope, idea, row);
}
