import {
  type FileFields,
  fileFieldsSchema,
  type Media,
  type MediaParent,
  uploadFieldsSchema,
} from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { CallerScope } from '../../platform/scope.ts';
import { findIdea, type IdeaRow } from '../idea/queries.ts';
import { attachFile } from './attachMedia.ts';
import {
  checkDestination,
  type Destination,
  findIdeaOf,
  refuseUnlessOpenToFiles,
} from './destination.ts';
import { refusePastQuota } from './quota.ts';
import { leastFileBytes, receiveUpload } from './receiveUpload.ts';

/** If not, the form that is arriving cannot be one that they are sending again. */
async function hasFileOn(
  { db, orgId, caller }: CallerScope,
  idea: IdeaRow,
  parent?: MediaParent,
): Promise<boolean> {
  const key = { orgId, ideaId: idea.id, uploadedBy: caller.id };
  const file = await db
    .selectFrom('media')
    .select('id')
    .where((row) => row.and(key))
    .where('parentId', parent ? '=' : 'is', parent?.id ?? null)
    .limit(1)
    .executeTakeFirst();
  return file !== undefined;
}

/** Refuses as much as the fields before the file allow, without waiting for the file. */
function attachForm<Fields extends FileFields>(
  request: FastifyRequest,
  idea: IdeaRow,
  mayBeRepeat: boolean,
  schema: z.ZodType<Fields>,
  destinationOf: (fields: Fields) => Destination,
): Promise<Media> {
  const { scope } = request;
  async function refuseEarly(given: unknown): Promise<void> {
    const fields = schema.safeParse(given).data;
    // Its id may still follow the file.
    if (mayBeRepeat && !fields?.id) return;
    const id = fields?.id ?? crypto.randomUUID();
    if (fields && (await checkDestination(scope, destinationOf(fields), id)))
      return;
    const sizeBytes = leastFileBytes(request);
    await refusePastQuota(scope, idea, { id, sizeBytes });
  }
  return receiveUpload(
    request,
    schema,
    (upload, fields) =>
      attachFile(scope, destinationOf(fields), upload, fields),
    refuseEarly,
  );
}

export async function attachFormToStep(
  request: FastifyRequest,
  ideaId: string,
): Promise<Media> {
  const idea = await findIdea(request.scope, ideaId);
  const mayBeRepeat = await hasFileOn(request.scope, idea);
  if (!mayBeRepeat) refuseUnlessOpenToFiles(request.scope, idea);
  return attachForm(
    request,
    idea,
    mayBeRepeat,
    uploadFieldsSchema,
    ({ step, round = idea.round }) => ({ ideaId, step, round }),
  );
}

export async function attachFormToParent(
  request: FastifyRequest,
  parent: MediaParent,
): Promise<Media> {
  const idea = await findIdeaOf(request.scope, { parent });
  const mayBeRepeat = await hasFileOn(request.scope, idea, parent);
  return attachForm(request, idea, mayBeRepeat, fileFieldsSchema, () => ({
    parent,
  }));
}
