import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { HttpError, refusal } from '../../../../platform/http/errors.ts';
import type { Table, TableReply } from './tableWorker.ts';

const READ_MS = 30_000;

const thread = new Piscina<Uint8Array, TableReply>({
  // The worker is TypeScript in a checkout and JavaScript in the package.
  filename: new URL(`tableWorker${extname(import.meta.url)}`, import.meta.url)
    .href,
  minThreads: 0,
  maxThreads: 2,
  // Long enough to last from a preview to its load.
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** Reads a CSV or XLSX file on another thread, so that no file holds up other requests. */
export async function readTable(bytes: Uint8Array): Promise<Table> {
  const signal = AbortSignal.timeout(READ_MS);
  const reply = await thread
    .run(bytes, { signal })
    .catch((error: Error & { code?: string }) => {
      const isTooMuch =
        signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isTooMuch ? refusal('too_large.workbook') : error;
    });
  if ('refused' in reply) throw new HttpError(reply.refused);
  return reply;
}
