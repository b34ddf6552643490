import { DAY_MS, type UploadMetadata } from '@frontline/core';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../platform/database/tables/index.ts';
import { HttpError, refusal } from '../../../platform/http/errors.ts';
import {
  type CallerScope,
  type Scope,
  scopeOf,
  transact,
  type Write,
} from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { lockIdea } from '../../idea/lock.ts';
import {
  type Destination,
  findEarlierResult,
  findIdeaOf,
  findPlace,
} from '../destination.ts';
import { discardFiles } from '../files.ts';
import { refuseIfTooLarge } from '../identify.ts';
import { lockQuota, refusePastQuota } from '../quota.ts';

export type UploadRow = Selectable<Tables['uploads']>;

/** Outlasts a weekend in a locker. */
const KEPT_DAYS = 3;
const MAX_UNFINISHED = 50;

export function destinationOf(metadata: UploadMetadata): Destination {
  const parents = (['comment', 'vote', 'check'] as const).flatMap((type) => {
    const id = metadata[`${type}Id`];
    return id ? [{ type, id }] : [];
  });
  const { ideaId, step, round } = metadata;
  if (parents.length === 1) return { parent: parents[0]! };
  if (parents.length === 0 && ideaId && step) return { ideaId, step, round };
  throw refusal('invalid_input.uploadTarget');
}

export function findUpload(
  { db, orgId }: Scope,
  id: string,
): Promise<UploadRow | undefined> {
  return db
    .selectFrom('uploads')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function findOwnUpload(
  scope: CallerScope,
  id: string,
): Promise<UploadRow> {
  const upload = await findUpload(scope, id);
  if (upload?.userId !== scope.caller.id) throw refusal('not_found.upload');
  return upload;
}

/** Makes every refusal that needs no bytes. Sent again for the same file, it keeps what has arrived. */
export async function startUpload(
  scope: CallerScope,
  id: string,
  sizeBytes: number,
  metadata: UploadMetadata,
): Promise<void> {
  const destination = destinationOf(metadata);
  const { id: ideaId } = await findIdeaOf(scope, destination);
  await transact(scope, async (tx) => {
    const idea = await lockIdea(tx, ideaId);
    await lockQuota(tx);
    const before = await findUpload(tx, id);
    if (before && before.userId !== tx.caller.id)
      throw refusal('id_taken.upload');

    const isAttached = Boolean(await findEarlierResult(tx, idea, id));
    if (!isAttached) {
      await findPlace(tx, idea, destination, id);
      if (sizeBytes === 0) throw refusal('empty_file');
      refuseIfTooLarge(metadata.kind, sizeBytes);
      await refusePastQuota(tx, idea, { id, sizeBytes });
      if (!before) await refuseTooManyUnfinished(tx);
    }

    const isSameFile = before?.sizeBytes === sizeBytes && !isAttached;
    const isSameTrim =
      before?.metadata.trimStart === metadata.trimStart &&
      before?.metadata.trimEnd === metadata.trimEnd;
    if (isSameFile && isSameTrim && before.refusal)
      throw new HttpError(before.refusal);
    if (!isSameFile || before.isFinished) await deleteUploads(tx, { id });

    // The attempt is the one in which it set out, however long it takes.
    const round = metadata.round ?? before?.metadata.round ?? idea.round;
    const described = {
      ideaId,
      metadata: JSON.stringify({ ...metadata, round }),
      touchedAt: tx.now.toISOString(),
    };
    await tx.db
      .insertInto('uploads')
      .values({
        ...described,
        orgId: tx.orgId,
        id,
        userId: tx.caller.id,
        sizeBytes,
        receivedBytes: isAttached ? sizeBytes : 0,
        isFinished: isAttached,
      })
      .onConflict((known) =>
        known
          .columns(['orgId', 'id'])
          .doUpdateSet(described)
          .where('uploads.userId', '=', tx.caller.id),
      )
      .execute();
  });
}

async function refuseTooManyUnfinished({
  db,
  orgId,
  caller,
}: CallerScope): Promise<void> {
  const unfinished = await db
    .selectFrom('uploads')
    .select('id')
    .where('orgId', '=', orgId)
    .where('userId', '=', caller.id)
    .where('isFinished', '=', false)
    .execute();
  if (unfinished.length >= MAX_UNFINISHED) {
    throw refusal('too_many_requests.unfinishedUploads', {
      limit: MAX_UNFINISHED,
    });
  }
}

/** Gives the keys of the parts' files, which the caller discards once this has committed. */
export async function deleteParts(
  { db, orgId }: Write,
  uploadIds: string[],
): Promise<string[]> {
  if (uploadIds.length === 0) return [];
  const parts = await db
    .deleteFrom('upload_parts')
    .where('orgId', '=', orgId)
    .where('uploadId', 'in', uploadIds)
    .returning('key')
    .execute();
  return parts.map(({ key }) => key);
}

/** Ends uploads. Their parts leave the store after the commit. */
export async function deleteUploads(
  tx: Write,
  which: Partial<Pick<UploadRow, 'id' | 'ideaId' | 'userId' | 'touchedAt'>>,
): Promise<void> {
  const key = { ...which, orgId: tx.orgId };
  // Locked first, so that no part is added between the two deletions.
  const uploads = await tx.db
    .selectFrom('uploads')
    .select('id')
    .where((row) => row.and(key))
    .forUpdate()
    .execute();
  if (uploads.length === 0) return;
  const keys = await deleteParts(
    tx,
    uploads.map(({ id }) => id),
  );
  await tx.db
    .deleteFrom('uploads')
    .where((row) => row.and(key))
    .execute();
  tx.afterCommit(() => void discardFiles(tx.services, keys));
}

export async function removeAbandonedUploads(
  services: Services,
): Promise<void> {
  const before = services.clock.now().getTime() - KEPT_DAYS * DAY_MS;
  const abandoned = await services.database.system
    .selectFrom('uploads')
    .select(['orgId', 'id', 'touchedAt'])
    .where('touchedAt', '<', new Date(before).toISOString())
    .execute();
  for (const { orgId, ...which } of abandoned)
    await transact(scopeOf(services, orgId), (tx) => deleteUploads(tx, which));
}
