import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable, type Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';

/**
 * A backup is a plain tar file:
 *
 *   manifest.json               first: the format, the release and its migrations
 *   media/KEY                   each stored file
 *   tables/NAME/PART.json.gz    rows, as JSON arrays
 *   sequences.json
 *   checksum                    last: SHA-256 of every name and byte before it
 */
export interface Entry {
  name: string;
  size: number;
  body: AsyncIterable<Uint8Array>;
}

export const MANIFEST = 'manifest.json';
export const SEQUENCES = 'sequences.json';
const CHECKSUM = 'checksum';

export function textEntry(name: string, content: string): Entry {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, body: Readable.from([bytes]) };
}

export async function writeArchive(
  entries: AsyncIterable<Entry>,
  output: Writable,
): Promise<void> {
  const pack = tar.pack();
  const hash = createHash('sha256');

  const add = ({ name, size, body }: Entry) =>
    pipeline(
      async function* () {
        hash.update(name);
        for await (const bytes of body) {
          hash.update(bytes);
          yield bytes;
        }
      },
      pack.entry({ name, size, mode: 0o600 }),
    );

  async function addAll() {
    try {
      for await (const entry of entries) await add(entry);
      await add(textEntry(CHECKSUM, hash.copy().digest('hex')));
      pack.finalize();
    } catch (error) {
      pack.destroy(error as Error);
    }
  }

  await Promise.all([pipeline(pack, output), addAll()]);
}

/** Told the size of each entry, once it is dealt with. */
export type OnProgress = (bytes: number, name: string) => void;

/** The entries in order. Read each body to its end before asking for the next. */
export async function* readArchive(
  path: string,
  onProgress?: OnProgress,
): AsyncGenerator<Entry> {
  const extract = tar.extract();
  // A failure on either side also ends the loop below, which reports it.
  pipeline(createReadStream(path), extract).catch(() => undefined);
  for await (const body of extract) {
    const { name, size } = body.header;
    yield { name, size, body: body as Entry['body'] };
    onProgress?.(size, name);
  }
}

/** Whether the archive is whole, and exactly as it was written. */
export async function isIntact(
  entries: AsyncIterable<Entry>,
): Promise<boolean> {
  const hash = createHash('sha256');
  let intact = false;
  for await (const { name, body } of entries) {
    if (name === CHECKSUM) {
      intact = (await text(body)) === hash.copy().digest('hex');
      continue;
    }
    intact = false;
    hash.update(name);
    for await (const bytes of body) hash.update(bytes);
  }
  return intact;
}
