import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startSeaweed, type Seaweed } from '../../../test/seaweed.ts';
import { openStorage, type Storage } from './index.ts';

describe.each(['disk', 'S3'])('storage on %s', { timeout: 60_000 }, (kind) => {
  let dataDir: string;
  let seaweed: Seaweed | undefined;
  let storage: Storage;
  const listed = async (prefix: string) =>
    (await Array.fromAsync(storage.list())).filter(({ key }) =>
      key.startsWith(prefix),
    );

  beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'frontline-storage-'));
    if (kind === 'S3') seaweed = await startSeaweed();
    storage = openStorage({ dataDir, s3: seaweed?.s3 });
  }, 180_000);

  afterAll(async () => {
    await seaweed?.close();
    await rm(dataDir, { recursive: true });
  });

  test('starts empty', async () => {
    expect(await listed('')).toEqual([]);
  });

  test('returns a large file whole', async () => {
    const bytes = randomBytes(11 * 2 ** 20);
    await writeFile(join(dataDir, 'source'), bytes);
    await storage.put('large/file.mp4', join(dataDir, 'source'));

    const file = await storage.read('large/file.mp4');
    expect(file?.length).toBe(bytes.length);
    expect((await buffer(file!.body)).equals(bytes)).toBe(true);
    expect(await storage.size('large/file.mp4')).toBe(bytes.length);
  });

  test('returns a range, both ends included', async () => {
    await storage.put('range.txt', Readable.from([Buffer.from('0123456789')]));
    const part = await storage.read('range.txt', { start: 2, end: 4 });
    expect([part?.length, await text(part!.body)]).toEqual([3, '234']);
  });

  test('lists a file until it is deleted', async () => {
    await storage.put('a/b/c.jpg', Readable.from([Buffer.from('abc')]));
    expect(await listed('a/')).toEqual([
      { key: 'a/b/c.jpg', size: 3, modifiedAt: expect.any(Date) },
    ]);

    await storage.delete('a/b/c.jpg');
    await storage.delete('a/b/c.jpg');
    expect(await listed('a/')).toEqual([]);
    expect(await storage.read('a/b/c.jpg')).toBeUndefined();
    expect(await storage.size('a/b/c.jpg')).toBeUndefined();
  });

  test('keeps nothing of a stream that breaks', async () => {
    async function* broken() {
      yield randomBytes(6 * 2 ** 20);
      throw new Error('cable pulled');
    }
    await expect(
      storage.put('broken.jpg', Readable.from(broken())),
    ).rejects.toThrow('cable pulled');
    expect(await listed('broken')).toEqual([]);
  });

  test.each(['../outside', 'a/../../outside', '/rooted', 'a\\b', ''])(
    'refuses the key %j',
    async (key) => {
      await expect(storage.put(key, Readable.from([]))).rejects.toThrow(
        'not a name',
      );
      await expect(storage.read(key)).rejects.toThrow('not a name');
    },
  );
});
