import { type Comment, type Page, REACTIONS } from '@frontline/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import {
  PAGE_SIZE,
  readTimeCursor,
  toPage,
} from '../../platform/database/paging.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { type Directory, lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from '../idea/queries.ts';
import { listMediaOfParents } from '../media/queries.ts';

export interface CommentRow extends Omit<
  Comment,
  'author' | 'mentions' | 'media' | 'reactions'
> {
  mentionIds: string[];
  reactions: Comment['reactions'] | null;
}

interface Reader {
  orgId: string;
  userId: string;
}

function commentsFor(db: Db, { orgId, userId }: Params<Reader>) {
  return db
    .selectFrom('comments')
    .select([
      'id',
      'ideaId',
      'authorId',
      'text',
      'mentionIds',
      'removedReason',
      'createdAt',
      'editedAt',
    ])
    .select(
      sql<CommentRow['reactions']>`(select json_agg(tally) from (
        select emoji, count(*), bool_or("userId" = ${userId}) as mine from comment_reactions
        where "orgId" = comments."orgId" and "commentId" = comments.id group by emoji
      ) tally)`.as('reactions'),
    )
    .where('orgId', '=', orgId);
}

function peopleIn({ authorId, mentionIds }: CommentRow): string[] {
  return [authorId, ...mentionIds];
}

function toComment(
  { mentionIds, reactions, ...row }: CommentRow,
  people: Directory,
  media: Comment['media'] = [],
): Comment {
  return {
    ...row,
    media,
    author: people.person(row.authorId),
    mentions: mentionIds.map((id) => people.person(id)),
    reactions: (reactions ?? []).sort(
      (a, b) => REACTIONS.indexOf(a.emoji) - REACTIONS.indexOf(b.emoji),
    ),
  };
}

async function presentComments(
  scope: CallerScope,
  idea: IdeaHead,
  rows: CommentRow[],
): Promise<Comment[]> {
  const ids = rows.map(({ id }) => id);
  const media = await listMediaOfParents(scope, idea, ids);
  const people = await lookUpPeople(scope, rows.flatMap(peopleIn));
  return rows.map((row) => toComment(row, people, media.get(row.id)));
}

export async function presentComment(
  scope: CallerScope,
  idea: IdeaHead,
  row: CommentRow,
): Promise<Comment> {
  return (await presentComments(scope, idea, [row]))[0]!;
}

/** A comment that was stored this moment has no files to look for. */
export async function presentNewComment(
  scope: CallerScope,
  row: CommentRow,
): Promise<Comment> {
  return toComment(row, await lookUpPeople(scope, peopleIn(row)));
}

function preparePage(direction: 'asc' | 'desc') {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return prepare(
    (
      db,
      params: Params<Reader & { ideaId: string; time: string; id: string }>,
    ) =>
      commentsFor(db, params)
        .where('ideaId', '=', params.ideaId)
        .where(
          sql<boolean>`not deleted and ("createdAt", id) ${beyond} (${params.time}, ${params.id})`,
        )
        .orderBy('createdAt', direction)
        .orderBy('id', direction)
        .limit(sql.lit(PAGE_SIZE + 1)),
  );
}

const selectPage = { oldest: preparePage('asc'), newest: preparePage('desc') };

export async function listComments(
  scope: CallerScope,
  ideaId: string,
  { order, cursor }: { order: keyof typeof selectPage; cursor?: string },
): Promise<Page<Comment>> {
  const { db, orgId, caller } = scope;
  const start = readTimeCursor(cursor);
  if (order === 'oldest' && !cursor) start.time = '-infinity';
  const idea = await findIdeaHead(scope, ideaId);
  const rows = await selectPage[order](db, {
    orgId,
    userId: caller.id,
    ideaId,
    ...start,
  });
  const { items, nextCursor } = toPage(rows, (row) => [row.createdAt, row.id]);
  return { items: await presentComments(scope, idea, items), nextCursor };
}

const selectComment = prepare((db, params: Params<Reader & { id: string }>) =>
  commentsFor(db, params).select('deleted').where('id', '=', params.id),
);

/** Finds a deleted one too. It does not check that the caller may see its idea. */
export async function findComment(
  { db, orgId, caller }: CallerScope,
  id: string,
): Promise<{ comment: CommentRow; deleted: boolean } | undefined> {
  const [row] = await selectComment(db, { orgId, userId: caller.id, id });
  if (!row) return undefined;
  const { deleted, ...comment } = row;
  return { comment, deleted };
}

export function refuseIfRemoved(comment: CommentRow): void {
  if (comment.removedReason !== null) throw refusal('comment_removed');
}
