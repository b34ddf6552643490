import {
  commentEditBodySchema,
  commentRemovalBodySchema,
  commentSchema,
  commentsQuerySchema,
  idParamsSchema,
  newCommentBodySchema,
  okSchema,
  pageSchema,
  reactionBodySchema,
} from '@frontline/core';
import { OK, type Api } from '../../platform/http/api.ts';
import { editComment } from './editComment.ts';
import { deleteComment, removeComment } from './eraseComment.ts';
import { postComment } from './postComment.ts';
import { listComments } from './queries.ts';
import { react } from './react.ts';

export function commentsRoutes(app: Api): void {
  app.get(
    '/ideas/:id/comments',
    {
      schema: {
        summary: 'An idea’s comments',
        params: idParamsSchema,
        querystring: commentsQuerySchema,
        response: { 200: pageSchema(commentSchema) },
      },
    },
    ({ scope, params, query }) => listComments(scope, params.id, query),
  );

  app.post(
    '/ideas/:id/comments',
    {
      schema: {
        summary: 'Comment on an idea',
        params: idParamsSchema,
        body: newCommentBodySchema,
        response: { 201: commentSchema },
      },
    },
    ({ scope, params, body }, reply) => {
      reply.code(201);
      return postComment(scope, params.id, body);
    },
  );

  app.patch(
    '/comments/:id',
    {
      schema: {
        summary: 'Edit one’s own comment',
        params: idParamsSchema,
        body: commentEditBodySchema,
        response: { 200: commentSchema },
      },
    },
    ({ scope, params, body }) => editComment(scope, params.id, body),
  );

  app.delete(
    '/comments/:id',
    {
      schema: {
        summary: 'Delete one’s own comment',
        params: idParamsSchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params }) => deleteComment(scope, params.id).then(() => OK),
  );

  app.put(
    '/comments/:id/reaction',
    {
      schema: {
        summary: 'Give or take back a reaction',
        params: idParamsSchema,
        body: reactionBodySchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params, body }) => react(scope, params.id, body).then(() => OK),
  );

  app.post(
    '/admin/comments/:id/removal',
    {
      schema: {
        summary: 'Remove a comment, leaving the reason in its place',
        params: idParamsSchema,
        body: commentRemovalBodySchema,
        response: { 200: okSchema },
      },
    },
    ({ scope, params, body }) =>
      removeComment(scope, params.id, body.reason).then(() => OK),
  );
}
