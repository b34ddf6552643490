import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MEDIA_LIMITS, phrase, phraseOfIssue } from '@frontline/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { HttpError, refusal } from '../../platform/http/errors.ts';
import { storageFailure } from './files.ts';
import { withScratch } from './scratch.ts';

export interface Upload {
  /** In a folder of its own. Of a file past every limit, only the start is there. */
  path: string;
  sizeBytes: number;
}

/** On each instance. Each can take 100 MB of its disk. */
const UPLOADS_AT_ONCE = 12;
const uploadsByPerson = new Map<string, number>();

async function counted<Result>(
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const count = (): number => uploadsByPerson.get(userId) ?? 0;
  if (count() >= UPLOADS_AT_ONCE)
    throw refusal('too_many_requests.uploads', { limit: UPLOADS_AT_ONCE });
  uploadsByPerson.set(userId, count() + 1);
  try {
    return await work();
  } finally {
    if (count() > 1) uploadsByPerson.set(userId, count() - 1);
    else uploadsByPerson.delete(userId);
  }
}

/** Streams a multipart request's `file` to disk, and keeps it there while `use` runs. */
export function receiveUpload<Fields, Result>(
  request: FastifyRequest,
  schema: z.ZodType<Fields>,
  use: (upload: Upload, fields: Fields) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) throw refusal('invalid_input.notMultipart');

  const { services, caller } = request.scope;
  return counted(caller.id, () =>
    withScratch(services.config, async (folder) => {
      const path = join(folder, 'upload');
      const { sizeBytes, fields } = await readParts(request, path).catch(
        (error: unknown) => {
          // A client reads our reply only once it has sent the rest.
          request.raw.unpipe().resume();
          const isDiskFault =
            error instanceof Error &&
            'syscall' in error &&
            !request.raw.readableAborted;
          throw isDiskFault
            ? storageFailure(error)
            : refusal('invalid_input.brokenUpload');
        },
      );
      if (sizeBytes === undefined) throw refusal('invalid_input.noFile');

      const parsed = schema.safeParse(fields);
      if (parsed.success) return use({ path, sizeBytes }, parsed.data);
      const faults = parsed.error.issues.map((issue) => ({
        code: String(issue.path[0]),
        phrase:
          phraseOfIssue(issue) ??
          phrase('invalid_input.request', { detail: issue.message }),
      }));
      throw new HttpError(
        phrase('invalid_input.uploadFields', { faults }),
        faults,
      );
    }),
  );
}

async function readParts(
  request: FastifyRequest,
  path: string,
): Promise<{ sizeBytes?: number; fields: Record<string, unknown> }> {
  const fields: Record<string, unknown> = {};
  let sizeBytes: number | undefined;

  // Bytes past the limit are counted and dropped, so that the refusal can give the file's own size.
  async function* withinLimit(
    chunks: AsyncIterable<Buffer>,
  ): AsyncIterable<Buffer> {
    sizeBytes = 0;
    for await (const chunk of chunks) {
      if (sizeBytes < MEDIA_LIMITS.videoBytes) yield chunk;
      sizeBytes += chunk.length;
    }
  }

  const parts = request.parts({
    isPartAFile: (name) => name === 'file',
    limits: { files: 1, fileSize: Infinity, fields: 20, fieldSize: 8192 },
  });
  for await (const part of parts) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else await pipeline(part.file, withinLimit, createWriteStream(path));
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
