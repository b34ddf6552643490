import { randomUUID } from 'node:crypto';
import type { Comment, NewCommentBody } from '@frontline/core';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
} from '../../platform/scope.ts';
import { announce } from '../idea/activity.ts';
import {
  findIdeaHead,
  refuseIfArchived,
  type IdeaHead,
} from '../idea/queries.ts';
import { FILE_NOTICE, weightOf } from '../inbox/notify.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { notifyMentioned } from './mentions.ts';
import { findComment, presentComment, type CommentRow } from './queries.ts';

interface NewComment {
  id: string;
  ideaId: string;
  authorId: string;
  text: string;
  mentionIds: string[];
}

/**
 * The busiest write, so one statement does all of it: it lifts the idea in the Feed, stores the
 * comment and tells the idea's people. It returns no row where the author may not comment, and fails
 * whole if the id is taken.
 */
const insertComment = prepare(
  (_db, params: NewComment & { orgId: string; now: string }) => sql<
    IdeaHead & { toldIds: string[] }
  >`
    with idea as (
      update ideas set "commentCount" = "commentCount" + 1, "lastActorId" = ${params.authorId},
        "lastActivityAt" = greatest(${params.now}::timestamptz, "lastActivityAt" + interval '1 millisecond')
      where "orgId" = ${params.orgId} and id = ${params.ideaId}
        and step <> 'archived' and (step <> 'draft' or "authorId" = ${params.authorId})
      returning "orgId", id, title, step, "teamId", "authorId", "collaboratorIds", "lastActivityAt"
    ), comment as (
      insert into comments ("orgId", id, "ideaId", "authorId", text, "mentionIds", "createdAt")
      select "orgId", ${params.id}, id, ${params.authorId}, ${params.text}, ${params.mentionIds}, "lastActivityAt" from idea
      returning id, "authorId", "mentionIds", "createdAt"
    ), notice as (
      select "orgId", idea.id as "ideaId", title, 'commented' as kind, ${sql.lit(weightOf('commented'))} as weight,
        comment."authorId" as "actorId", comment.id as "commentId", null as detail, 0 as points, "createdAt" as time,
        array(select id from unnest(idea."authorId" || "collaboratorIds") id where id <> all("mentionIds")) as "recipientIds"
      from idea, comment where step <> 'draft'
    ), told as (${FILE_NOTICE})
    select idea.id, title, step, "teamId", idea."authorId", "collaboratorIds", "lastActivityAt",
      to_json(array(select "userId" from told)) as "toldIds"
    from idea, comment`,
);

async function store(
  tx: CallerWrite,
  comment: NewComment,
): Promise<CommentRow | undefined> {
  await requirePeople(tx, comment.mentionIds);
  const [idea] = await insertComment(tx.db, {
    ...comment,
    orgId: tx.orgId,
    now: tx.now.toISOString(),
  });
  if (!idea) return undefined;

  announce(tx, idea, 'comments');
  if (idea.toldIds.length > 0) {
    const { id: ideaId, title } = idea;
    const actorName = tx.caller.displayName;
    tx.publish(
      {
        type: 'inbox',
        notice: { kind: 'commented', ideaId, title, actorName },
      },
      idea.toldIds,
    );
  }
  await notifyMentioned(tx, idea, comment.id, comment.mentionIds);
  return {
    ...comment,
    reactions: null,
    removedReason: null,
    createdAt: idea.lastActivityAt,
    editedAt: null,
  };
}

/** A lone statement has committed by the time that it returns, so its effects need not wait. */
function withoutTransaction(scope: CallerScope): CallerWrite {
  const { orgId, services } = scope;
  return {
    ...scope,
    publish: (event, userIds) =>
      void services.events.publish({ orgId, userIds, event }),
    afterCommit: (effect) => effect(),
  };
}

/** Why nothing was stored: a replay, which gets its first result even on an idea archived since, or a refusal. */
async function findEarlier(
  scope: CallerScope,
  comment: NewComment,
): Promise<CommentRow> {
  const idea = await findIdeaHead(scope, comment.ideaId);
  const earlier = await findComment(scope, comment.id);
  if (
    earlier?.comment.authorId === comment.authorId &&
    earlier.comment.ideaId === comment.ideaId
  )
    return earlier.comment;
  if (earlier) throw refusal('id_taken.comment');
  refuseIfArchived(idea);
  throw refusal('idea_updated');
}

export async function postComment(
  scope: CallerScope,
  ideaId: string,
  { id = randomUUID(), text, mentionIds = [] }: NewCommentBody,
): Promise<Comment> {
  const comment = {
    id,
    ideaId,
    authorId: scope.caller.id,
    text,
    mentionIds: [...new Set(mentionIds)],
  };
  const storing =
    mentionIds.length > 0
      ? transact(scope, (tx) => store(tx, comment))
      : store(withoutTransaction(scope), comment);
  const stored = await storing.catch((error: unknown) => {
    if ((error as { constraint?: string }).constraint !== 'comments_pkey')
      throw error;
    return undefined;
  });
  return presentComment(scope, stored ?? (await findEarlier(scope, comment)));
}
