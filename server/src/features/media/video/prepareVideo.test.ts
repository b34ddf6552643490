import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  FFMPEG,
  ffmpeg,
  markOf,
  sampleVideo,
} from '../../../../test/sampleMedia.ts';
import { findFfmpeg } from './ffmpeg.ts';
import { prepareVideo } from './prepareVideo.ts';

const dir = await mkdtemp(join(tmpdir(), 'frontline-video-'));
afterAll(() => rm(dir, { recursive: true }));
const program = (await findFfmpeg(FFMPEG))!;

async function prepare(
  file: Buffer | Promise<Buffer>,
  { hasFfmpeg = true } = {},
) {
  const path = join(dir, randomUUID());
  await writeFile(path, await file);
  const video = await prepareVideo(path, hasFfmpeg ? program : undefined);
  return { ...video, bytes: await readFile(video.path) };
}

const tagsOf = async (video: Buffer) =>
  String(await ffmpeg('-i in -f ffmetadata', 'tags', video));
const firstFrame = (video: Buffer) =>
  ffmpeg('-i in -frames:v 1', 'frame.png', video);
const secondsOfSound = async (video: Buffer) =>
  (await ffmpeg('-i in -vn -ac 1 -ar 8000 -f u8', 'sound', video)).length /
  8000;
/** One grey value for each frame that plays. */
const framesOf = async (video: Buffer) => [
  ...(await ffmpeg('-i in -s 1x1 -pix_fmt gray -f rawvideo', 'frames', video)),
];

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
  ['PCM sound', { sound: '-c:a pcm_s16le', container: 'mov' }, false],
  [
    'VP8 in WebM',
    { picture: '-c:v libvpx', sound: '-c:a libopus', container: 'webm' },
    false,
  ],
  ['H.264 in Matroska', { sound: '-c:a libopus', container: 'mkv' }, false],
  ['H.263', { picture: '-c:v h263', container: '3gp' }, false],
])(
  '%s keeps picture and sound, loses its location, and gets a copy if it needs one',
  async (_, options, plays) => {
    const original = await sampleVideo({ seconds: 2, ...options });
    expect(await tagsOf(original)).toMatch(/48\.858/);
    const video = await prepare(original);
    const { playsEverywhere, isHdr } = video;
    expect(playsEverywhere).toBe(plays);
    expect(video.durationSeconds).toBeCloseTo(2, 0);

    const target = `${video.path}.copy`;
    await program.transcode({ source: video.path, target, isHdr });
    expect(await prepare(readFile(target))).toMatchObject({
      playsEverywhere: true,
      isHdr: false,
    });

    for (const file of [video.bytes, await readFile(target)]) {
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
  const task = {
    source: video.path,
    target: `${video.path}.out`,
    isHdr: false,
  };

  expect(await markOf(await firstFrame(video.bytes))).toBe('top right');
  await program.poster({ ...task, second: 0.5 });
  expect(await markOf(await readFile(task.target))).toBe('top right');
  await program.transcode(task);
  expect(await markOf(await firstFrame(await readFile(task.target)))).toBe(
    'top right',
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
  'a long clip trimmed to %s counts and plays as trimmed',
  async (_, spans) => {
    const video = await prepare(edited(...spans));
    const frames = await framesOf(video.bytes);
    expect([video.durationSeconds, frames.length]).toEqual([4, 40]);
    expect(frames).toEqual(
      (await framesOf(await edited([0, 70]))).slice(120, 160),
    );
  },
);

test('a clip with its middle cut out is refused, since a copy would show the cut part', async () => {
  await expect(prepare(edited([0, 2], [30, 2]))).rejects.toThrow('has cuts');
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

test('without ffmpeg, HEVC is accepted and H.263 is refused by name', async () => {
  const hevc = await prepare(sampleVideo({ picture: HEVC }), {
    hasFfmpeg: false,
  });
  expect(hevc.extension).toBe('mp4');
  await expect(
    prepare(sampleVideo({ picture: '-c:v h263', container: '3gp' }), {
      hasFfmpeg: false,
    }),
  ).rejects.toThrow('H.263');
});

test('sound alone is refused', async () => {
  await expect(prepare(sampleVideo({ picture: '-vn' }))).rejects.toThrow(
    'no picture',
  );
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
  await expect(
    program.transcode({ source, target: `${source}.out`, isHdr: false }),
  ).rejects.toThrow('whitelist');
});

test('a missing ffmpeg is reported as such', async () => {
  expect(await findFfmpeg(join(dir, 'no-ffmpeg'))).toBeUndefined();
});
