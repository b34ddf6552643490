import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { missingFor } from '../scripts/lib/programs.js';
import { ideaPath } from './support/cycle.ts';
import { startFirefox } from './support/engines/firefox.ts';
import type { Host } from './support/engines/session.ts';
import { visitor } from './support/engines/visitor.ts';
import { startWebKit } from './support/engines/webKit.ts';
import { test as base, expect, ideaAt } from './support/index.ts';
import { mediaOn } from './support/media.ts';
import { thread } from './support/offline.ts';
import { samplePhoto } from './support/samplePhoto.ts';

const test = base.extend<{ host: Host }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async host({}, use) {
    const home = await mkdtemp(join(tmpdir(), 'frontline-browser-'));
    const host: Host = { home, stops: [] };
    await use(host);
    for (const stop of host.stops.reverse()) await stop();
    await rm(home, { recursive: true, maxRetries: 5 });
  },
});

for (const [engine, start] of [
  ['WebKit', startWebKit],
  ['Firefox', startFirefox],
] as const) {
  test(`in ${engine} under LANG=C, a worker signs in, records an idea with a photo, comments and votes`, async ({
    host,
    org,
    site,
  }) => {
    const missing = missingFor(engine);
    test.skip(missing.length > 0, `Install Debian's ${missing.join(' and ')}.`);
    test.slow();
    const [session, worker, theirs] = await Promise.all([
      start(host),
      org.add('Ana Ruiz'),
      ideaAt('verify', { author: org.admin }),
    ]);
    const ana = visitor(session);
    const photo = join(host.home, 'bench.jpg');
    await writeFile(photo, await samplePhoto());

    await session.go(site.url);
    await ana.types('Work e-mail', worker.email);
    await ana.presses('Send me a code');
    await ana.types('Code', await site.mail.nextCode(worker.email));

    await ana.presses('New idea');
    await ana.types('Title', 'Move the tape gun');
    await ana.types('Problem', 'We walk to the far bench for every box.');
    await ana.presses('Add photo or video');
    await ana.picks(photo, () => ana.presses('Choose from library'));
    await ana.presses('Use photo');
    await ana.presses('Submit');
    const newest = async () => (await worker.api.get('/ideas')).items[0];
    await expect
      .poll(newest, { timeout: 60_000 })
      .toMatchObject({ title: 'Move the tape gun' });
    expect(await mediaOn(worker, (await newest()).id, 1)).toMatchObject([
      { width: 640 },
    ]);

    await session.go(site.url + ideaPath(theirs));
    await ana.presses('Confirm');
    await ana.presses('I saw it');
    await expect
      .poll(
        async () =>
          (await org.admin.api.get(`/ideas/${theirs.id}`)).voting.votes,
      )
      .toMatchObject([{ vote: 'confirm', verifier: { id: worker.id } }]);

    await ana.presses('Comments');
    await ana.types('Write a comment', 'It works on nights too.');
    await ana.presses('Send');
    await expect
      .poll(() => thread(theirs, org.admin))
      .toEqual(['Ana Ruiz: It works on nights too.']);
    await ana.sees('It works on nights too.');
  });
}
