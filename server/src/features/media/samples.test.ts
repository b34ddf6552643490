import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { mediaClient } from '../../../test/uploads.ts';
import { FFMPEG, ffmpeg } from '../../../test/sampleMedia.ts';

// Files from real phones, kept beside the checkout because of their size and licences.
const folder = new URL('../../../../../shared/media/', import.meta.url);
const manifest = new URL('manifest.json', folder);

interface Sample {
  file: string;
  kind: string;
  displayWidth: number;
  displayHeight: number;
  durationSeconds?: number;
}

const server = await startTestServer({ ffmpeg: FFMPEG });
const { upload, download } = mediaClient(server);
const ana = await (await server.newOrganization()).addPerson('Ana');

test.skipIf(!existsSync(manifest))(
  'files from real phones come out as their manifest says',
  { timeout: 600_000 },
  async () => {
    const samples: Sample[] = JSON.parse(readFileSync(manifest, 'utf8'));
    for (const {
      file,
      kind,
      displayWidth: width,
      displayHeight: height,
      durationSeconds = null,
    } of samples) {
      const idea = await ideaAt('draft', ana);
      const { status, body } = await upload(
        ana,
        idea.id,
        readFileSync(new URL(file, folder)),
      );
      if (durationSeconds && Math.round(durationSeconds) > 60) {
        expect(status, file).toBe(422);
        continue;
      }
      expect(body, file).toMatchObject({
        kind,
        width,
        height,
        durationSeconds: durationSeconds && expect.closeTo(durationSeconds, 1),
      });

      const finished = await vi.waitFor(
        async () => {
          const [media] = (await ana.get(`/ideas/${idea.id}`)).media;
          expect(media, file).toMatchObject({
            processing: false,
            thumbnailUrl: expect.any(String),
          });
          return media;
        },
        { timeout: 90_000, interval: 200 },
      );
      for (const link of new Set([body.url, finished.url])) {
        let { bytes } = await download(link);
        if (kind === 'video') {
          expect(
            String(await ffmpeg('-i in -f ffmetadata', 'tags', bytes)),
            file,
          ).not.toMatch(/location/i);
          bytes = Buffer.from(
            await ffmpeg('-i in -frames:v 1', 'frame.png', bytes),
          );
        }
        const shown = await sharp(bytes).metadata();
        expect(
          [shown.width, shown.height, shown.exif, shown.xmp],
          file,
        ).toEqual([width, height, undefined, undefined]);
      }
    }
  },
);
