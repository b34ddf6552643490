import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Entry } from './archive.ts';

export interface Spool {
  add(name: string, bytes: Buffer): Promise<void>;
  entries(): AsyncGenerator<Entry>;
  close(): Promise<void>;
}

/** Keeps entries on disk in a file that has no name, which the system frees however this process ends. */
export async function openSpool(): Promise<Spool> {
  const path = join(tmpdir(), `frontline-backup-${crypto.randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  const parts: { name: string; size: number }[] = [];
  return {
    async add(name, bytes) {
      await file.appendFile(bytes);
      parts.push({ name, size: bytes.length });
    },
    async *entries() {
      let position = 0;
      for (const { name, size } of parts) {
        const { buffer } = await file.read(Buffer.alloc(size), { position });
        position += size;
        yield { name, size, body: Readable.from([buffer]) };
      }
    },
    close: () => file.close(),
  };
}
