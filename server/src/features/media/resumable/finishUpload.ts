import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Media } from '@frontline/core';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { attachFile } from '../attachMedia.ts';
import { checkDestination } from '../destination.ts';
import { discardFiles, storageFailure } from '../files.ts';
import { withUploadPath } from '../receiveUpload.ts';
import {
  deleteParts,
  deleteUploads,
  destinationOf,
  type UploadRow,
} from './uploads.ts';

/** These would be the same the next time. After any other, such as a full step, the parts are kept for a retry. */
const FAULTS_OF_THE_FILE = [
  'damaged_media',
  'media_limit',
  'unsupported_media',
];

/** A client that gives up waiting and asks again joins the work that it started. */
const underway = new Map<string, Promise<Media>>();

/** Attaches an upload that has all its bytes. Called again, it gives the same result. */
export function finishUpload(
  scope: CallerScope,
  upload: UploadRow,
): Promise<Media> {
  const key = `${upload.orgId} ${upload.id}`;
  const result =
    underway.get(key) ??
    finish(scope, upload).finally(() => underway.delete(key));
  underway.set(key, result);
  return result;
}

async function finish(scope: CallerScope, upload: UploadRow): Promise<Media> {
  if (upload.refusal) throw new HttpError(upload.refusal);
  try {
    const media = await attach(scope, upload);
    if (!upload.isFinished) await dropParts(scope, upload);
    return media;
  } catch (error) {
    if (error instanceof HttpError && FAULTS_OF_THE_FILE.includes(error.code))
      await dropParts(scope, upload, error);
    throw error;
  }
}

async function attach(scope: CallerScope, upload: UploadRow): Promise<Media> {
  const { id, sizeBytes, metadata } = upload;
  const destination = destinationOf(metadata);
  const earlier = await checkDestination(scope, destination, id);
  if (earlier) return earlier;

  return withUploadPath(scope, async (path) => {
    if ((await joinParts(scope, id, path)) === sizeBytes) {
      const file = { path, sizeBytes };
      return attachFile(scope, destination, file, { ...metadata, id });
    }
    // Another instance has finished it meanwhile, or the store has lost a part.
    const attached = await checkDestination(scope, destination, id);
    if (attached) return attached;
    await transact(scope, (tx) => deleteUploads(tx, { id }));
    throw refusal('not_found.upload');
  });
}

/** Gives how many bytes it found. */
async function joinParts(
  { db, orgId, services }: CallerScope,
  uploadId: string,
  path: string,
): Promise<number> {
  const parts = await db
    .selectFrom('upload_parts')
    .select('key')
    .where('orgId', '=', orgId)
    .where('uploadId', '=', uploadId)
    .orderBy('offset')
    .execute();
  async function* bytes(): AsyncIterable<Buffer> {
    for (const { key } of parts)
      yield* (await services.storage.read(key))?.body ?? [];
  }
  const file = createWriteStream(path);
  await pipeline(bytes, file).catch((error: unknown) => {
    throw storageFailure(error);
  });
  return file.bytesWritten;
}

/** The row stays for a while, to answer a client that missed the last reply. */
async function dropParts(
  scope: CallerScope,
  { orgId, id }: UploadRow,
  fault?: HttpError,
): Promise<void> {
  const keys = await transact(scope, async (tx) => {
    await tx.db
      .updateTable('uploads')
      .set({ isFinished: true, refusal: fault && JSON.stringify(fault.phrase) })
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .execute();
    return deleteParts(tx, [id]);
  });
  await discardFiles(scope.services, keys);
}
