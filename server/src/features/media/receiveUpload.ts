import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MEDIA_LIMITS, phrase, phraseOfIssue } from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { storageFailure } from './files.ts';
import { kindOfOpening, refuseIfTooLarge } from './identify.ts';
import { withScratch } from './scratch.ts';

export interface Upload {
  /** In a folder of its own. Of a file past every limit, only the start is there. */
  path: string;
  sizeBytes: number;
}

/** On each instance. Each can take 100 MB of its disk. */
const UPLOADS_AT_ONCE = 12;
const uploadsByPerson = new Map<string, number>();

/** More than the fields and the boundaries of any honest form. */
const FORM_BYTES = 16_384;

/** Gives `work` a path for one of the caller's uploads, which is removed afterwards. */
export async function withUploadPath<Result>(
  { caller, services }: CallerScope,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const count = (): number => uploadsByPerson.get(caller.id) ?? 0;
  if (count() >= UPLOADS_AT_ONCE)
    throw refusal('too_many_requests.uploads', { limit: UPLOADS_AT_ONCE });
  uploadsByPerson.set(caller.id, count() + 1);
  try {
    return await withScratch(services.config, (folder) =>
      work(join(folder, 'upload')),
    );
  } finally {
    if (count() > 1) uploadsByPerson.set(caller.id, count() - 1);
    else uploadsByPerson.delete(caller.id);
  }
}

/** The size that a form's file has at least, going by its Content-Length. */
export function leastFileBytes({ headers }: FastifyRequest): number {
  return Math.max(0, Number(headers['content-length'] ?? 0) - FORM_BYTES);
}

export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  fields: unknown,
): Fields {
  const parsed = schema.safeParse(fields);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map((issue) => ({
    code: String(issue.path[0]),
    phrase:
      phraseOfIssue(issue) ??
      phrase('invalid_input.request', { detail: issue.message }),
  }));
  throw new HttpError(phrase('invalid_input.uploadFields', { faults }), faults);
}

/** Gets the fields that came before the file, and may refuse it unread. */
type EarlyCheck = (fields: unknown) => Promise<void>;

/** Streams a multipart request's `file` to disk, and keeps it there while `use` runs. */
export function receiveUpload<Fields, Result>(
  request: FastifyRequest,
  schema: z.ZodType<Fields>,
  use: (upload: Upload, fields: Fields) => Promise<Result>,
  refuseEarly?: EarlyCheck,
): Promise<Result> {
  if (!request.isMultipart()) throw refusal('invalid_input.notMultipart');

  return withUploadPath(request.scope, async (path) => {
    const { sizeBytes, fields } = await readParts(
      request,
      path,
      refuseEarly,
    ).catch((error: unknown) => {
      // Many clients read our reply only once they have sent the rest.
      request.raw.unpipe().resume();
      throw error;
    });
    if (sizeBytes === undefined) throw refusal('invalid_input.noFile');
    return use({ path, sizeBytes }, parseFields(schema, fields));
  });
}

async function readParts(
  request: FastifyRequest,
  path: string,
  refuseEarly?: EarlyCheck,
): Promise<{ sizeBytes?: number; fields: Record<string, unknown> }> {
  const fields: Record<string, unknown> = {};
  let sizeBytes: number | undefined;

  // Without a Content-Length, bytes past the limit are counted and dropped, so that the refusal can give the file's own size.
  async function* withinLimit(
    chunks: AsyncIterable<Buffer>,
  ): AsyncIterable<Buffer> {
    sizeBytes = 0;
    for await (const chunk of chunks) {
      if (sizeBytes === 0)
        refuseIfTooLarge(await kindOfOpening(chunk), leastFileBytes(request));
      if (sizeBytes < MEDIA_LIMITS.videoBytes) yield chunk;
      sizeBytes += chunk.length;
    }
  }

  let isChecking = false;
  try {
    const parts = request.parts({
      isPartAFile: (name) => name === 'file',
      limits: { files: 1, fileSize: Infinity, fields: 20, fieldSize: 8192 },
    });
    for await (const part of parts) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
        continue;
      }
      isChecking = true;
      await refuseEarly?.(fields);
      isChecking = false;
      await pipeline(part.file, withinLimit, createWriteStream(path));
    }
  } catch (error) {
    if (request.raw.readableAborted)
      throw refusal('invalid_input.brokenUpload');
    if (error instanceof HttpError || isChecking) throw error;
    throw error instanceof Error && 'syscall' in error
      ? storageFailure(error)
      : refusal('invalid_input.brokenUpload');
  }
  return { sizeBytes, fields };
}

/** Describes a form for the OpenAPI document. It is checked only once it has streamed in. */
export function describeForm(fields: z.ZodObject): {
  consumes: string[];
  body: z.ZodType;
} {
  const described = z.toJSONSchema(fields.extend({ file: z.file() }), {
    io: 'input',
  });
  return {
    consumes: ['multipart/form-data'],
    body: z.unknown().meta({ ...described, $schema: undefined }),
  };
}
