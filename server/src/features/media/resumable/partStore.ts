import type { Readable } from 'node:stream';
import { DataStore, ERRORS, Upload } from '@tus/server';
import { sql } from 'kysely';
import { refusal } from '../../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { withNewFiles } from '../files.ts';
import { kindOfOpening, refuseIfTooLarge } from '../identify.ts';
import { deleteUploads, findOwnUpload } from './uploads.ts';

/** What a request holds in memory, and what a killed server loses. */
const PART_BYTES = 2 ** 20;
const MAX_PARTS = 5000;

/** Keeps one person's uploads as parts in the file store, where any instance can go on with them. */
export class PartStore extends DataStore {
  override extensions = ['creation', 'termination'];
  readonly #scope: CallerScope;

  constructor(scope: CallerScope) {
    super();
    this.#scope = scope;
  }

  override async getUpload(id: string): Promise<Upload> {
    const upload = await findOwnUpload(this.#scope, id);
    return new Upload({
      id,
      size: upload.sizeBytes,
      offset: upload.receivedBytes,
      metadata: Object.fromEntries(
        Object.entries(upload.metadata).map(([name, value]) => [
          name,
          value === null ? null : String(value),
        ]),
      ),
    });
  }

  override async write(
    body: Readable,
    id: string,
    start: number,
  ): Promise<number> {
    let offset = start;
    let chunks: Buffer[] = [];
    let held = 0;
    const flush = async (): Promise<void> => {
      await this.#addPart(id, offset, Buffer.concat(chunks));
      offset += held;
      [chunks, held] = [[], 0];
    };
    for await (const chunk of body as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      held += chunk.length;
      if (held >= PART_BYTES) await flush();
    }
    if (held > 0) await flush();
    return offset;
  }

  override async remove(id: string): Promise<void> {
    await findOwnUpload(this.#scope, id);
    await transact(this.#scope, (tx) =>
      deleteUploads(tx, { id, userId: tx.caller.id }),
    );
  }

  async #addPart(id: string, offset: number, bytes: Buffer): Promise<void> {
    const scope = this.#scope;
    const { orgId, caller, services } = scope;
    if (offset === 0) {
      const { sizeBytes } = await findOwnUpload(scope, id);
      refuseIfTooLarge(await kindOfOpening(bytes), sizeBytes);
    }

    await withNewFiles(scope, async (keep, discard) => {
      const key = await keep(bytes, 'part');
      const isNext = await transact(scope, async ({ db }) => {
        const upload = await db
          .updateTable('uploads')
          .set({
            receivedBytes: offset + bytes.length,
            partCount: sql`"partCount" + 1`,
            touchedAt: services.clock.now().toISOString(),
          })
          .where((row) =>
            row.and({ orgId, id, userId: caller.id, receivedBytes: offset }),
          )
          .returning('partCount')
          .executeTakeFirst();
        if (!upload) return false;
        if (upload.partCount > MAX_PARTS)
          throw refusal('invalid_input.uploadPieces');
        await db
          .insertInto('upload_parts')
          .values({ orgId, uploadId: id, offset, key })
          .execute();
        return true;
      });
      if (isNext) return;
      await discard();
      throw ERRORS.INVALID_OFFSET;
    });
  }
}
