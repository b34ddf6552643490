// Makes the photos and videos that tests and benchmarks upload.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp, { type Sharp } from 'sharp';

export const FFMPEG = process.env.FFMPEG_PATH ?? 'ffmpeg';
/** As phones write it into a video. */
export const LOCATION = '+48.8584+002.2945/';

/** Runs ffmpeg in a folder of its own and returns what it wrote. `input` is there as `in`. */
export async function ffmpeg(
  options: string,
  output: string,
  input?: Buffer,
): Promise<Buffer> {
  const cwd = await mkdtemp(join(tmpdir(), 'frontline-sample-'));
  try {
    if (input) await writeFile(join(cwd, 'in'), input);
    const words = `-nostdin -loglevel error ${options} ${output}`
      .trim()
      .split(/\s+/);
    await promisify(execFile)(FFMPEG, words, { cwd });
    return await readFile(join(cwd, output));
  } finally {
    await rm(cwd, { recursive: true });
  }
}

/** One of the small files in fixtures/media, each of which stands for a kind that devices write. */
export function fixture(name: string): Promise<Buffer> {
  return readFile(new URL(`fixtures/media/${name}`, import.meta.url));
}

/** Blue, with a red top-left quarter, so that any turn or flip shows. */
export function marked(width = 120, height = 80): Sharp {
  const pixels = Buffer.alloc(width * height * 3);
  for (let dot = 0; dot < width * height; dot++) {
    const isMark = dot % width < width / 2 && dot / width < height / 2;
    pixels[dot * 3 + (isMark ? 0 : 2)] = 255;
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Where `marked`'s red quarter is in a picture. */
export async function markOf(picture: Buffer): Promise<string> {
  const dots = await sharp(picture)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right']
    .filter((_, index) => dots.readUInt8(index) > 128)
    .join();
}

export function samplePhoto(): Promise<Buffer> {
  return marked().jpeg().toBuffer();
}

interface VideoOptions {
  seconds?: number;
  /** ffmpeg's options for the picture and for the sound. */
  picture?: string;
  sound?: string;
  container?: string;
}

/** A marked 176 by 144 clip with a tone and a location, its index at the end. */
export async function sampleVideo({
  seconds = 1,
  picture = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p',
  sound = '-c:a aac',
  container = 'mp4',
}: VideoOptions = {}): Promise<Buffer> {
  return ffmpeg(
    `-f image2 -c:v png -loop 1 -framerate 10 -i in -f lavfi -i sine=r=8000 -t ${seconds} ${picture} ${sound} -metadata location=${LOCATION}`,
    `out.${container}`,
    await marked(176, 144).png().toBuffer(),
  );
}

/** Makes an MP4 exactly this large with filler, which is also harmless after a JPEG. */
export function padded(file: Buffer, bytes: number): Buffer {
  return Buffer.concat([
    file,
    box('free', Buffer.alloc(bytes - file.length - 8)),
  ]);
}

interface HeicOptions {
  /** An ICC profile, or the number of a set of primaries. */
  colours?: Buffer | number;
  /** Quarter turns to the left that a viewer must apply. */
  turns?: number;
}

/** A picture as a HEIC: one HEVC frame from ffmpeg, in the boxes that HEIF asks for. */
export async function sampleHeic(
  image: Sharp,
  { colours = 1, turns = 0 }: HeicOptions = {},
): Promise<Buffer> {
  const { data, info } = await image
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const mp4 = await ffmpeg(
    '-f image2 -c:v png -i in -c:v libx265 -preset ultrafast -x265-params log-level=none -pix_fmt yuvj420p -tag:v hvc1 -movflags +faststart',
    'out.mp4',
    data,
  );
  const contentOf = (type: string): Buffer => {
    const at = mp4.indexOf(type);
    return mp4.subarray(at + 4, at - 4 + mp4.readUInt32BE(at - 4));
  };
  const frame = contentOf('mdat');
  const colour = Buffer.isBuffer(colours)
    ? box('colr', 'prof', colours)
    : box('colr', 'nclx', u16(colours, 13, 6), Buffer.of(0x80));
  const properties = box(
    'iprp',
    box(
      'ipco',
      box('hvcC', contentOf('hvcC')),
      box('ispe', u32(0, info.width, info.height)),
      colour,
      box('irot', Buffer.of(turns)),
    ),
    box('ipma', u32(0, 1), u16(1), Buffer.of(4, 0x81, 2, 3, 0x84)),
  );
  const header = (frameAt: number): Buffer =>
    Buffer.concat([
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      box(
        'meta',
        u32(0),
        box('hdlr', u32(0, 0), 'pict', u32(0, 0, 0), '\0'),
        box('pitm', u32(0), u16(1)),
        box(
          'iloc',
          u32(0),
          u16(0x4400, 1, 1, 0, 1),
          u32(frameAt, frame.length),
        ),
        box(
          'iinf',
          u32(0),
          u16(1),
          box('infe', u32(2 << 24), u16(1, 0), 'hvc1\0'),
        ),
        properties,
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), box('mdat', frame)]);
}

function box(type: string, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([u32(body.length + 4), body]);
}

function u32(...numbers: number[]): Buffer {
  return u16(...numbers.flatMap((number) => [number >>> 16, number & 0xffff]));
}

function u16(...numbers: number[]): Buffer {
  return Buffer.from(numbers.flatMap((number) => [number >> 8, number & 0xff]));
}
