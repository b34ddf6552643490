import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { decode } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { afterAll, expect, test } from 'vitest';
import {
  FFMPEG,
  ffmpeg,
  fixture,
  marked,
  markOf,
  sampleHeic,
} from '../../../../test/sampleMedia.ts';
import { identify } from '../identify.ts';
import { findFfmpeg } from '../video/ffmpeg.ts';
import { preparePhoto } from './preparePhoto.ts';

const dir = await mkdtemp(join(tmpdir(), 'frontline-photo-'));
afterAll(() => rm(dir, { recursive: true }));

async function prepare(file: Buffer | Promise<Buffer>) {
  const path = join(dir, randomUUID());
  await writeFile(path, await file);
  const upload = { path, sizeBytes: (await file).length };
  return preparePhoto(await identify(upload, 'Ana'), await findFfmpeg(FFMPEG));
}

const plain = (background: string, width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 4, background } });

async function expectColour(picture: Buffer, colour: number[]) {
  const dot = await sharp(picture, { ignoreIcc: true })
    .resize(1, 1)
    .raw()
    .toBuffer();
  const errors = colour.map((value, channel) =>
    Math.abs(dot[channel]! - value),
  );
  expect(Math.max(...errors), `${[...dot]} should be ${colour}`).toBeLessThan(
    10,
  );
}

test.each([
  [1, 'top left', 120],
  [2, 'top right', 120],
  [3, 'bottom right', 120],
  [4, 'bottom left', 120],
  [5, 'top left', 80],
  [6, 'top right', 80],
  [7, 'bottom right', 80],
  [8, 'bottom left', 80],
])(
  'EXIF orientation %i is drawn in, on the thumbnail too',
  async (orientation, mark, width) => {
    const photo = await prepare(
      marked().withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([
      await markOf(photo.picture),
      await markOf(photo.thumbnail),
      photo.width,
    ]).toEqual([mark, mark, width]);
  },
);

test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'a %s loses its location and becomes a JPEG',
  async (format) => {
    const original = await marked()
      .withExif({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Paris</x:xmpmeta>')
      .toFormat(format)
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const { picture, thumbnail } = await prepare(original);
    for (const file of [picture, thumbnail]) {
      const { exif, xmp, iptc, icc } = await sharp(file).metadata();
      expect({ exif, xmp, iptc, icc }).toEqual({});
    }
    expect((await sharp(picture).metadata()).format).toBe('jpeg');
    expect(await markOf(picture)).toBe('top left');
  },
);

test('a HEIC is turned once', async () => {
  const photo = await prepare(sampleHeic(marked(), { turns: 3 }));
  expect([photo.width, photo.height, await markOf(photo.picture)]).toEqual([
    80,
    120,
    'top right',
  ]);
});

test('Display P3 becomes sRGB, whether a profile or a number names it', async () => {
  const green = [40, 180, 60];
  const wide = await plain(`rgb(${green})`)
    .removeAlpha()
    .withIccProfile('p3')
    .png()
    .toBuffer();
  const { icc } = await sharp(wide).metadata();
  const values = await sharp(wide, { ignoreIcc: true }).raw().toBuffer();
  expect(values[0]).toBeGreaterThan(80);
  const bare = () =>
    sharp(values, { raw: { width: 64, height: 64, channels: 3 } });

  for (const file of [
    wide,
    await sampleHeic(bare(), { colours: icc }),
    await sampleHeic(bare(), { colours: 12 }),
  ]) {
    await expectColour((await prepare(file)).picture, green);
  }
});

test('CMYK becomes sRGB, and transparency white', async () => {
  const print = await prepare(marked().toColourspace('cmyk').jpeg().toBuffer());
  expect((await sharp(print.picture).metadata()).space).toBe('srgb');
  await expectColour(
    (await prepare(plain('transparent').png().toBuffer())).picture,
    [255, 255, 255],
  );
});

test('an animation still moves', async () => {
  const photo = await prepare(
    ffmpeg('-f lavfi -i testsrc=s=64x48:r=5:d=1', 'out.gif'),
  );
  expect(photo).toMatchObject({ extension: 'gif', width: 64, height: 48 });
  expect((await sharp(photo.picture).metadata()).pages).toBe(5);
});

test('the placeholder has the colour of the photo', async () => {
  const { blurhash } = await prepare(plain('rgb(200,30,30)').png().toBuffer());
  const middle = decode(blurhash, 3, 3).subarray(16, 19);
  expect(middle[0]).toBeGreaterThan(170);
  expect(middle[2]).toBeLessThan(60);
});

test('a 108 MP JPEG is shrunk to an area, and gets a screen-sized copy and a light thumbnail', async () => {
  const photo = await prepare(fixture('108mp.jpg'));
  expect(photo).toMatchObject({ width: 4096, height: 3072 });
  expect(await sharp(photo.small).metadata()).toMatchObject({ width: 1440 });
  expect(await sharp(photo.thumbnail).metadata()).toMatchObject({ width: 720 });
  expect(photo.thumbnail.length).toBeLessThan(32_000);
});

test('a long screenshot stays readable, and its thumbnail shows its top', async () => {
  const photo = await prepare(fixture('long-screenshot.jpg'));
  expect(photo.width).toBeGreaterThan(720);
  expect(photo.height / photo.width).toBeCloseTo(14_000 / 1080, 1);
  expect((await sharp(photo.thumbnail).metadata()).width).toBeGreaterThan(400);
});

test('an animation of a whole screen is accepted, and a far longer one is told why not', async () => {
  const photo = await prepare(fixture('screen-8s.gif'));
  expect((await sharp(photo.picture).metadata()).pages).toBeGreaterThan(1);
  await expect(
    prepare(ffmpeg('-f lavfi -i testsrc=s=16x16:r=50:d=21', 'out.gif')),
  ).rejects.toThrow('This animation has 1050 frames');
});

test('an HDR photo is tone-mapped', async () => {
  const { picture } = await prepare(fixture('hdr-pq.avif'));
  const half = (left: number) =>
    sharp(picture).extract({ left, top: 8, width: 32, height: 32 }).toBuffer();
  await expectColour(await half(8), [220, 30, 30]);
  await expectColour(await half(88), [248, 248, 248]);
});

test.each(['tiff', 'bmp', 'jp2', 'ppm'])(
  'a scanner’s or a machine panel’s %s is accepted',
  async (format) => {
    const png = await marked().png().toBuffer();
    const photo = await prepare(ffmpeg('-i in', `out.${format}`, png));
    expect([photo.width, await markOf(photo.picture)]).toEqual([
      120,
      'top left',
    ]);
  },
);

test('a scan is a still', async () => {
  expect(await prepare(fixture('scan.tiff'))).toMatchObject({
    extension: 'jpg',
    width: 160,
  });
});

/** Only headers are read before a refusal, so a small file can claim any size. */
async function pngClaiming(side: number, image: Sharp): Promise<Buffer> {
  const png = await image.toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('what would take too much memory is refused unread, with what to do', async () => {
  await expect(prepare(pngClaiming(8100, plain('grey').png()))).rejects.toThrow(
    'at most 65 megapixels. This one has 65.7.',
  );
  const deep = plain('grey').toColourspace('rgb16').png({ progressive: true });
  await expect(prepare(pngClaiming(8000, deep))).rejects.toThrow(
    'Make it smaller',
  );
  const heic = await sampleHeic(marked());
  for (const at of [8, 12])
    heic.writeUInt32BE(10_000, heic.indexOf('ispe') + at);
  await expect(prepare(heic)).rejects.toThrow('Send it as a JPEG');
});

test('half a file is refused as damaged', async () => {
  const large = () => marked(800, 600);
  for (const file of [
    await large().jpeg().toBuffer(),
    await large().png().toBuffer(),
    await sampleHeic(large()),
  ]) {
    await expect(prepare(file.subarray(0, file.length / 2))).rejects.toThrow(
      'damaged',
    );
  }
});
