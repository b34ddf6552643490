import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  FFMPEG,
  ffmpeg,
  fixture,
  markOf,
  sampleVideo,
} from '../../../../test/sampleMedia.ts';
import { identify } from '../identify.ts';
import { convert, writeFrame } from './copies.ts';
import { type Ffmpeg, findFfmpeg } from './ffmpeg.ts';
import { prepareVideo, type Trim } from './prepareVideo.ts';
import { readHeader } from './readHeader.ts';
import { FULL } from './renditions.ts';
import { survey } from './survey.ts';

const dir = await mkdtemp(join(tmpdir(), 'frontline-video-'));
afterAll(() => rm(dir, { recursive: true }));
const program = (await findFfmpeg(FFMPEG))!;

async function prepare(
  file: Buffer | Promise<Buffer>,
  { tool = program, ...trim }: Trim & { tool?: Ffmpeg | null } = {},
) {
  const path = join(dir, randomUUID());
  await writeFile(path, await file);
  const upload = await identify(
    { path, sizeBytes: (await file).length },
    'Ana',
  );
  const video = await prepareVideo(upload, trim, tool ?? undefined);
  return { ...video, bytes: await readFile(video.path) };
}

async function playableCopyOf(path: string): Promise<Buffer> {
  const source = await survey(program, (await readHeader(program, path))!);
  return readFile((await convert(program, source, FULL, `${path}.copy`)).path);
}

const tagsOf = async (video: Buffer) =>
  String(await ffmpeg('-i in -f ffmetadata', 'tags', video));
const firstFrame = (video: Buffer) =>
  ffmpeg('-i in -frames:v 1', 'frame.png', video);
const secondsOfSound = async (video: Buffer) =>
  (await ffmpeg('-i in -vn -ac 1 -ar 8000 -f u8', 'sound', video)).length /
  8000;
/** One grey value for each frame that plays. */
const framesOf = async (video: Buffer, options = '') =>
  [
    ...(await ffmpeg(
      `${options} -i in -fps_mode passthrough -s 1x1 -pix_fmt gray -f rawvideo`,
      'frames',
      video,
    )),
  ].map((grey) => Math.round(grey / 10));
const everyFrameIn = (video: Buffer) => framesOf(video, '-ignore_editlist 1');

/** Sets the first track's matrix to a quarter turn clockwise, as a phone held upright does. */
function turned(video: Buffer): Buffer {
  const matrix = video.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    video.writeInt32BE(value * 0x10000, matrix + index * 4),
  );
  return video;
}

/** 70 s at 10 frames a second, with an edit list of [start, length] spans in seconds. */
async function edited(...spans: [number, number][]): Promise<Buffer> {
  const video = await ffmpeg(
    "-f lavfi -i nullsrc=s=32x32:r=10:d=70,format=gray,geq=lum='mod(N,25)*10' -c:v libx264 -bf 0 -g 50 -pix_fmt yuv420p -video_track_timescale 1000 -movie_timescale 1000",
    'out.mp4',
  );
  const list = video.indexOf('elst');
  const entries = Buffer.alloc(spans.length * 12);
  spans.forEach(([start, length], index) => {
    [length * 1000, start * 1000, 0x10000].forEach((value, field) =>
      entries.writeUInt32BE(value, index * 12 + field * 4),
    );
  });
  for (const type of ['moov', 'trak', 'edts', 'elst']) {
    const size = video.lastIndexOf(type, list) - 4;
    video.writeUInt32BE(video.readUInt32BE(size) + entries.length - 12, size);
  }
  video.writeUInt32BE(spans.length, list + 8);
  const seconds = spans.reduce((sum, [, length]) => sum + length, 0);
  video.writeUInt32BE(seconds * 1000, video.indexOf('tkhd') + 24);
  return Buffer.concat([
    video.subarray(0, list + 12),
    entries,
    video.subarray(list + 24),
  ]);
}

const HEVC =
  '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1';

test.each([
  ['H.264 in MP4', {}, true],
  ['H.264 in QuickTime', { container: 'mov' }, true],
  ['HEVC', { picture: `${HEVC} -pix_fmt yuv420p` }, false],
  [
    'HDR',
    {
      picture: `${HEVC} -pix_fmt yuv420p10le -vf setparams=color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc`,
    },
    false,
  ],
  ['4:4:4 H.264', { picture: '-c:v libx264 -pix_fmt yuv444p' }, false],
  ['PCM sound', { sound: '-c:a pcm_s16le', container: 'mov' }, true],
  [
    'VP8 in WebM',
    { picture: '-c:v libvpx', sound: '-c:a libopus', container: 'webm' },
    false,
  ],
  ['H.264 in Matroska', { sound: '-c:a libopus', container: 'mkv' }, true],
  ['H.263', { picture: '-c:v h263', container: '3gp' }, true],
])(
  '%s keeps picture and sound, loses its location, and gets a copy if it needs one',
  async (_, options, plays) => {
    const original = await sampleVideo({ seconds: 2, ...options });
    expect(await tagsOf(original)).toMatch(/48\.858/);
    const video = await prepare(original);
    expect(video.mimeType === null).toBe(plays);
    expect(video.durationSeconds).toBeCloseTo(2, 0);
    expect(video.frameRate).toBeCloseTo(10, 0);

    const copies = plays ? [] : [await prepare(playableCopyOf(video.path))];
    for (const copy of copies)
      expect(copy).toMatchObject({ mimeType: null, isHdr: false });

    for (const { bytes: file } of [video, ...copies]) {
      expect(await tagsOf(file)).not.toMatch(/48\.858/);
      expect(await markOf(await firstFrame(file))).toBe('top left');
      expect(await secondsOfSound(file)).toBeCloseTo(2, 0);
      expect(file.indexOf('moov')).toBeLessThanOrEqual(file.indexOf('mdat'));
    }
  },
);

test('a portrait video stands upright, as do its poster and its copy', async () => {
  const video = await prepare(turned(await sampleVideo()));
  expect(video).toMatchObject({ width: 144, height: 176 });
  expect(await markOf(await firstFrame(video.bytes))).toBe('top right');

  const { picture, ...header } = (await readHeader(program, video.path))!;
  const poster = `${video.path}.png`;
  await writeFrame(program, { ...header, picture: picture! }, 0.5, poster);
  expect(await markOf(await readFile(poster))).toBe('top right');
  expect(await markOf(await firstFrame(await playableCopyOf(video.path)))).toBe(
    'top right',
  );
});

test.each([
  ['packed-frames.mp4', 2],
  ['short-colr.mp4', 2],
  ['camera-mjpeg.avi', 1],
  ['dashcam-adpcm.mov', 2],
])('%s plays everywhere, with all its frames', async (name, seconds) => {
  const video = await prepare(fixture(name));
  expect(video).toMatchObject({ mimeType: null, width: 160, height: 120 });
  expect(video.durationSeconds).toBeCloseTo(seconds, 0);
  expect((await framesOf(video.bytes)).length).toBeGreaterThanOrEqual(
    15 * seconds,
  );
});

test.each([
  [
    'An interlaced camcorder’s',
    '-r 25 -c:v libx264 -flags +ildct',
    '-c:a ac3 -ar 48000',
    'm2ts',
  ],
  ['A disc camcorder’s', '-r 25 -c:v mpeg2video', '-c:a mp2 -ar 48000', 'mpg'],
  ['A screen recorder’s', '-c:v wmv2', '-c:a wmav2', 'wmv'],
])('%s file is converted', async (_, picture, sound, container) => {
  const video = await prepare(
    sampleVideo({ seconds: 2, picture, sound, container }),
  );
  expect(video).toMatchObject({ extension: 'mp4', mimeType: null });
  expect(await markOf(await firstFrame(video.bytes))).toBe('top left');
  expect(await secondsOfSound(video.bytes)).toBeCloseTo(2, 0);
});

test('a copy that has lost its sound is not served, and the video is converted instead', async () => {
  const spoiled = (isSpoiled: (words: string[]) => boolean): Ffmpeg => ({
    ...program,
    run: (words, options) =>
      program.run(
        words.includes('mp4') && isSpoiled(words)
          ? words.toSpliced(-1, 0, '-an')
          : words,
        options,
      ),
  });
  const file = await sampleVideo();
  const video = await prepare(file, {
    tool: spoiled((words) => words.includes('copy')),
  });
  expect(await secondsOfSound(video.bytes)).toBeCloseTo(1, 0);
  await expect(prepare(file, { tool: spoiled(() => true) })).rejects.toThrow(
    'damaged',
  );
});

test('60.4 s is accepted and 60.5 s is not', async () => {
  expect(
    (await prepare(sampleVideo({ seconds: 60.4, sound: '-an' })))
      .durationSeconds,
  ).toBe(60.4);
  await expect(
    prepare(sampleVideo({ seconds: 60.5, sound: '-an' })),
  ).rejects.toThrow('at most 60 s long. This one is 61 s.');
});

test.each([
  ['one span', [[12, 4]]],
  [
    'spans that join up',
    [
      [12, 3],
      [15, 1],
    ],
  ],
] as [string, [number, number][]][])(
  'a long clip trimmed to %s counts as trimmed, and holds nothing else',
  async (_, spans) => {
    const video = await prepare(edited(...spans));
    const frames = await everyFrameIn(video.bytes);
    expect([video.durationSeconds, frames.length]).toEqual([4, 40]);
    expect(frames).toEqual(
      (await framesOf(await edited([0, 70]))).slice(120, 160),
    );
  },
);

test('a clip with its middle cut out loses that part', async () => {
  const all = await framesOf(await edited([0, 70]));
  const video = await prepare(edited([0, 2], [31, 2]));
  expect(await everyFrameIn(video.bytes)).toEqual([
    ...all.slice(0, 20),
    ...all.slice(310, 330),
  ]);
});

test('the red frames before a trimmed start are gone', async () => {
  const { bytes } = await prepare(fixture('trimmed-start.mp4'));
  const reds = await ffmpeg(
    '-ignore_editlist 1 -i in -vf format=rgb24,extractplanes=r -s 1x1 -f rawvideo',
    'reds',
    bytes,
  );
  expect([reds.length, Math.max(...reds) < 50]).toEqual([25, true]);
});

test('sound that runs past a trimmed end is gone, as in a Live Photo', async () => {
  const file = await sampleVideo({ seconds: 3 });
  for (const { index } of file.toString('latin1').matchAll(/elst/g))
    file.writeUInt32BE(2000, index + 12);
  const { bytes } = await prepare(file);
  const sound = await ffmpeg(
    '-ignore_editlist 1 -i in -vn -ac 1 -ar 8000 -f u8',
    'sound',
    bytes,
  );
  expect(sound.length / 8000).toBeLessThan(2.2);
  expect(await everyFrameIn(bytes)).toHaveLength(20);
});

test('the part that was asked for is kept of a long clip, and only that is limited', async () => {
  const file = await edited([0, 70]);
  const video = await prepare(file, { trimStart: 12.3, trimEnd: 16.3 });
  expect(video.durationSeconds).toBe(4);
  expect(await everyFrameIn(video.bytes)).toEqual(
    (await framesOf(file)).slice(123, 163),
  );
  await expect(prepare(file, { trimStart: 5 })).rejects.toThrow('is 65 s.');
  await expect(prepare(file, { trimStart: 80 })).rejects.toThrow('is empty');
  await expect(prepare(file, { trimStart: 9, trimEnd: 3 })).rejects.toThrow(
    'is empty',
  );
});

test.each(['mp4', 'mkv'])(
  'a part of a screen recording (%s) keeps its length, also where the screen stood still',
  async (container) => {
    const file = await ffmpeg(
      "-f lavfi -i testsrc=s=64x48:r=10:d=4 -vf select='lt(t,0.3)+gt(t,3.5)' -fps_mode vfr -c:v libx264 -preset ultrafast -pix_fmt yuv420p",
      `out.${container}`,
    );
    const video = await prepare(file, { trimStart: 1, trimEnd: 3 });
    expect(video.durationSeconds).toBeCloseTo(2, 1);
  },
);

test('a frame or a length with too many pixels is refused before it is decoded', async () => {
  const still = (size: string) =>
    ffmpeg(
      `-f lavfi -i color=s=${size} -frames:v 1 -c:v libx264 -preset ultrafast`,
      'out.mp4',
    );
  await expect(prepare(still('7680x4320'))).rejects.toThrow('at 4K or less');
  const long = ffmpeg(
    '-stream_loop 1000 -i in -c copy',
    'out.mp4',
    await still('4096x4096'),
  );
  await expect(prepare(long)).rejects.toThrow('too much detail');
});

test('a recording that states no duration is measured', async () => {
  const live = { seconds: 63, sound: '-an' };
  const fragmented = sampleVideo({
    ...live,
    picture: '-c:v libx264 -movflags frag_keyframe+empty_moov',
  });
  await expect(prepare(fragmented)).rejects.toThrow('This one is 63 s.');
  const webm = sampleVideo({
    ...live,
    picture: '-c:v libvpx -deadline realtime -live 1',
    container: 'webm',
  });
  await expect(prepare(webm)).rejects.toThrow('This one is 63 s.');
});

test('without ffmpeg, a whole recording is copied, and what cannot be is refused', async () => {
  const bare = { tool: null };
  expect(await prepare(sampleVideo(), bare)).toMatchObject({ mimeType: null });
  const hevc = await prepare(sampleVideo({ picture: HEVC }), bare);
  expect(hevc.mimeType).toMatch(/^video\/mp4; codecs="h(vc|ev)1/);
  expect(await tagsOf(hevc.bytes)).not.toMatch(/48\.858/);
  expect(await prepare(sampleVideo({ picture: '-vn' }), bare)).toMatchObject({
    kind: 'audio',
    extension: 'm4a',
  });

  for (const file of [
    await sampleVideo({ picture: '-c:v h263', container: '3gp' }),
    await fixture('packed-frames.mp4'),
    await fixture('trimmed-start.mp4'),
    await edited([0, 4]),
    await edited([0, 2], [30, 2]),
  ])
    await expect(prepare(file, bare)).rejects.toThrow('has no ffmpeg');
});

test.each([
  ['-c:a aac', 'm4a'],
  ['-c:a libopus -live 1', 'webm'],
  ['-c:a libopus', 'ogg'],
  ['', 'wav'],
])('a voice note (%s, %s) becomes AAC', async (sound, container) => {
  const voice = await prepare(
    sampleVideo({ seconds: 2, picture: '-vn', sound, container }),
  );
  expect(voice).toMatchObject({
    kind: 'audio',
    extension: 'm4a',
    mimeType: null,
    width: 0,
  });
  expect(await secondsOfSound(voice.bytes)).toBeCloseTo(2, 0);
  expect(await tagsOf(voice.bytes)).not.toMatch(/48\.858/);
});

test('a voice note of 63 s is refused', async () => {
  await expect(
    prepare(sampleVideo({ seconds: 63, picture: '-vn' })),
  ).rejects.toThrow('A voice note can be at most 60 s long. This one is 63 s.');
});

test('a file that stops short is refused, wherever its index is', async () => {
  const indexLast = await sampleVideo({ seconds: 5 });
  const indexFirst = await ffmpeg(
    '-i in -c copy -movflags +faststart',
    'out.mp4',
    indexLast,
  );
  for (const file of [indexLast, indexFirst]) {
    await expect(prepare(file.subarray(0, file.length * 0.7))).rejects.toThrow(
      'damaged',
    );
  }
});

test('ffmpeg does not follow a playlist to another file', async () => {
  await writeFile(join(dir, 'other.mp4'), await sampleVideo());
  const source = join(dir, 'playlist');
  await writeFile(source, 'ffconcat version 1.0\nfile other.mp4\n');
  expect(await readHeader(program, source)).toBeUndefined();
});

test('a missing ffmpeg is reported as such', async () => {
  expect(await findFfmpeg(join(dir, 'no-ffmpeg'))).toBeUndefined();
});
