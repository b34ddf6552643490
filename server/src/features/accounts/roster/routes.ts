import multipart from '@fastify/multipart';
import {
  deactivationsBodySchema,
  peopleCountSchema,
  ROSTER_LIMITS,
  rosterMappingSchema,
  rosterSchema,
} from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../../../platform/http/api.ts';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { wordsFor } from '../../../platform/http/language.ts';
import {
  describeForm,
  leastFileBytes,
  parseFields,
} from '../../media/receiveUpload.ts';
import { deactivatePeople } from './deactivatePeople.ts';
import { inviteUninvited } from './inviteUninvited.ts';
import { loadRoster } from './loadRoster.ts';
import { countUninvited } from './queries.ts';

/** Text that is no JSON is passed on, for the schema to refuse. */
function fromJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const lineSchema = z.coerce.number().int().min(0).optional();

// Strict, since a misspelt `preview` would load the file.
const fieldsSchema = z.strictObject({
  mapping: z.preprocess(fromJson, rosterMappingSchema).optional(),
  preview: z.stringbool().optional(),
  fromLine: lineSchema.describe('With toLine, loads only these rows'),
  toLine: lineSchema,
});

const tooLarge = () =>
  refusal('too_large.roster', { limit: ROSTER_LIMITS.bytes / 1e6 });

async function readForm(request: FastifyRequest) {
  if (!request.isMultipart()) throw refusal('invalid_input.notMultipart');
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  try {
    if (leastFileBytes(request) > ROSTER_LIMITS.bytes) throw tooLarge();
    const parts = request.parts({
      isPartAFile: (name) => name === 'file',
      limits: {
        files: 1,
        fileSize: ROSTER_LIMITS.bytes,
        fields: 10,
        fieldSize: 8192,
      },
    });
    for await (const part of parts)
      if (part.type === 'file') file = await part.toBuffer();
      else fields[part.fieldname] = part.value;
  } catch (error) {
    // Many clients read our reply only once they have sent the rest.
    request.raw.unpipe().resume();
    if (error instanceof HttpError) throw error;
    throw (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge()
      : refusal('invalid_input.brokenUpload');
  }
  if (!file) throw refusal('invalid_input.noFile');
  const { preview } = request.query as { preview?: string };
  return { file, fields: parseFields(fieldsSchema, { preview, ...fields }) };
}

export async function rosterRoutes(app: Api): Promise<void> {
  await app.register(multipart);

  app.post(
    '/admin/roster',
    {
      schema: {
        summary: 'Add and update people from a CSV or XLSX file, or preview it',
        ...describeForm(fieldsSchema),
        response: { 200: rosterSchema },
      },
    },
    async (request) => {
      const { file, fields } = await readForm(request);
      return loadRoster(request.scope, file, fields, wordsFor(request));
    },
  );

  app.get(
    '/admin/roster/invitations',
    {
      schema: {
        summary: 'Count the people from rosters who have not been invited',
        response: { 200: peopleCountSchema },
      },
    },
    ({ scope }) => countUninvited(scope),
  );

  app.post(
    '/admin/roster/invitations',
    {
      schema: {
        summary: 'Invite the people from rosters who have not been invited',
        response: { 200: peopleCountSchema },
      },
    },
    ({ scope }) => inviteUninvited(scope),
  );

  app.post(
    '/admin/roster/deactivations',
    {
      schema: {
        summary: 'Deactivate people, such as those whom a roster lacks',
        body: deactivationsBodySchema,
        response: { 200: peopleCountSchema },
      },
    },
    ({ scope, body }) => deactivatePeople(scope, body.userIds),
  );
}
