import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  closeSync,
  openSync,
  rmSync,
  statfsSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ideaAt } from '../e2e/support/ideas.ts';
import { createOrganization } from '../e2e/support/organization.ts';
import { scratchFolder, scratchServer } from '../e2e/support/scratch.ts';
import { everyItem, startWorkload } from './support/workload.ts';

/** Only root, on Linux, can mount the small disk that this test fills. */
const canMount = process.platform === 'linux' && process.getuid?.() === 0;

function smallDisk(): string {
  const folder = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  return folder;
}

/** Takes every free byte, and keeps taking what comes free until it is released. */
function fill(disk: string) {
  const path = join(disk, 'ballast');
  const file = openSync(path, 'w');
  const block = Buffer.alloc(64 * 1024);
  const timer = setInterval(() => {
    expect(() => {
      for (;;) writeSync(file, block);
    }).toThrow('ENOSPC');
  }, 50);
  return function release() {
    clearInterval(timer);
    closeSync(file);
    rmSync(path);
  };
}

test.runIf(canMount)(
  'a full disk refuses writes clearly, and loses none',
  async () => {
    const disk = smallDisk();
    const server = await scratchServer({ dataDir: join(disk, 'data') });
    const workload = await startWorkload(server);
    const author = (await createOrganization(server)).admin;
    const comments = `/ideas/${(await ideaAt('relate', { author })).id}/comments`;
    await workload.progress(60);

    const release = fill(disk);
    // Uploads fail at once. Comments go on until the database has to grow.
    let saved = 0;
    let reply;
    while (
      (reply = await author.api.send('POST', comments, {
        text: randomBytes(490).toString('hex'),
      })).status < 300
    ) {
      saved++;
    }
    await workload.failures(100);
    release();

    expect(reply).toMatchObject({
      status: 503,
      body: { message: expect.stringMatching(/write/) },
    });
    await workload.progress(60);
    await workload.finish('The disk full');
    expect(
      [...workload.errors].filter((error) => !error.startsWith('503')),
    ).toEqual([]);
    expect(await everyItem(author, comments)).toHaveLength(saved);
  },
);

test.runIf(canMount)(
  'the server recovers when its write-ahead log has no room to grow',
  async () => {
    const disk = smallDisk();
    const server = await scratchServer({ dataDir: join(disk, 'data') });
    const org = await createOrganization(server);
    const author = org.admin;
    // They take turns, since one person's writes have a rate limit.
    const writers = [author];
    for (const name of ['Ana', 'Ben', 'Cy', 'Di'])
      writers.push(await org.add(name));
    const newDraft = ({ api } = author) =>
      api.send('POST', '/ideas', {
        title: 'A long one',
        relateText: randomBytes(5000).toString('hex'),
      });

    // Tables grow by pages, but the log needs 16 MB at once. PostgreSQL stops when it cannot have them.
    const { bavail, bsize } = statfsSync(disk);
    const ballast = join(disk, 'ballast');
    writeFileSync(ballast, Buffer.alloc(bavail * bsize - 15.5 * 2 ** 20));
    let saved = 0;
    let reply;
    do {
      const writer = writers[saved % writers.length];
      reply = await newDraft(writer);
      if (reply.status >= 300) break;
      saved++;
      // One person may keep only so many drafts.
      reply = await writer.api.send('POST', `/ideas/${reply.body.id}/submit`);
    } while (reply.status < 300);
    expect(reply.status).toBe(503);
    const read = async () => (await author.api.send('GET', '/ideas')).status;
    expect(await read()).toBe(503);
    expect((await author.api.send('GET', '/health')).status).toBe(503);
    rmSync(ballast);

    await expect.poll(read, { timeout: 60_000 }).toBe(200);
    await author.api.get('/health');
    expect((await newDraft()).status).toBe(201);
    const stored = await Promise.all(
      writers.map((writer) => everyItem(writer, '/ideas?filter=mine')),
    );
    expect(stored.flat()).toHaveLength(saved + 1);
    console.log(`No room for the log: ${saved} ideas acknowledged, none lost`);
  },
);
