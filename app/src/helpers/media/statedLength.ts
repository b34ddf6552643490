import { asLatin1, OPENING_BYTES } from './fileFormat';

export type FileParts = {
  sizeBytes: number;
  read: (start: number, end: number) => Promise<Uint8Array>;
};

/** Holds the start of a frame at any camcorder's bit rate. */
const ENDING_BYTES = 524_288;
const MPEG_TICKS_PER_SECOND = 90_000;
const MPEG_CLOCK_TURN = 2 ** 33;
/** The first bytes of the id of a WMV's file properties. */
const WMV_PROPERTIES = '\xa1\xdc\xab\x8c\x47\xa9\xcf\x11';

/** The number in these bytes, lowest first. */
function numberAt(text: string, at: number, length: number): number {
  return [...text.slice(at, at + length)].reduceRight(
    (sum, byte) => sum * 256 + byte.charCodeAt(0),
    0,
  );
}

function aviSeconds(opening: string): number {
  const header = opening.search(/strh.{4}vids/s);
  if (header < 0) return 0;
  const field = (offset: number) => numberAt(opening, header + 8 + offset, 4);
  const [scale, rate, frames] = [field(20), field(24), field(32)];
  return (frames * scale) / rate;
}

function wmvSeconds(opening: string): number {
  const at = opening.indexOf(WMV_PROPERTIES);
  if (at < 0) return 0;
  const leadIn = numberAt(opening, at + 80, 8) / 1000;
  return numberAt(opening, at + 64, 8) / 1e7 - leadIn;
}

/** When each frame that starts in this stretch of an MPEG stream shows. */
function mpegTicks(stretch: string): number[] {
  const frames = stretch.matchAll(
    /\0\0\x01\xe0.{2}[\x80-\xbf][\x80-\xff].(.{5})/gs,
  );
  return [...frames].map(([, time = '']) => {
    const byte = (index: number) => time.charCodeAt(index);
    const fifteenBits = (index: number) =>
      (byte(index) << 7) | (byte(index + 1) >> 1);
    const top = (byte(0) >> 1) & 7;
    return top * 2 ** 30 + fifteenBits(1) * 2 ** 15 + fifteenBits(3);
  });
}

async function mpegSeconds(opening: string, { sizeBytes, read }: FileParts) {
  const [first] = mpegTicks(opening);
  if (first === undefined) return 0;
  const ending = await read(Math.max(0, sizeBytes - ENDING_BYTES), sizeBytes);
  const last = mpegTicks(asLatin1(ending)).at(-1) ?? first;
  const ticks = (last - first + MPEG_CLOCK_TURN) % MPEG_CLOCK_TURN;
  // Frames are stored a little out of order, so the last can show before the first.
  return ticks < MPEG_CLOCK_TURN / 2 ? ticks / MPEG_TICKS_PER_SECOND : 0;
}

/**
 * The length that a camera's AVI, a camcorder's MTS or MOD, or a WMV states, which few devices can
 * open. It only decides whether to offer a trim: the server measures for itself.
 */
export async function statedSeconds(file: FileParts): Promise<number | null> {
  const opening = asLatin1(
    await file.read(0, Math.min(file.sizeBytes, OPENING_BYTES)),
  );
  const seconds = opening.startsWith('RIFF')
    ? aviSeconds(opening)
    : opening.startsWith('0&\xb2u')
      ? wmvSeconds(opening)
      : await mpegSeconds(opening, file);
  return Number.isFinite(seconds) && seconds > 0 ? seconds : null;
}
