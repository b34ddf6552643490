/** A HEIF's colours, by their numbers in ITU-T H.273. */
export interface Colours {
  primaries: number;
  transfer: number;
}

export const P3_PRIMARIES = 12;
const BT2020_PRIMARIES = 9;
const PQ = 16;
const HLG = 18;

/** Paper white in HDR (ITU-R BT.2408). */
const WHITE_NITS = 203;
/** Light above this share of white is squeezed into what is left of the range. */
const KNEE = 0.8;
const LEVELS = 4096;

type Row = [number, number, number];

/** Linear light to sRGB's primaries. */
const TO_SRGB: Record<number, [Row, Row, Row]> = {
  [BT2020_PRIMARIES]: [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
  ],
  [P3_PRIMARIES]: [
    [1.2249, -0.2249, 0],
    [-0.042, 1.042, 0],
    [-0.0197, -0.0786, 1.0983],
  ],
};
const UNCHANGED: [Row, Row, Row] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function isHdr({ transfer }: Colours): boolean {
  return transfer === PQ || transfer === HLG;
}

// The curves and their constants are those of ITU-R BT.2100.
function nitsOfPq(signal: number): number {
  const root = signal ** (1 / 78.84375);
  const ratio = Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root);
  return 10_000 * ratio ** (1 / 0.1593017578125);
}

function nitsOfHlg(signal: number): number {
  const scene =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return 1000 * scene ** 1.2;
}

function srgbOf(light: number): number {
  return light <= 0.0031308
    ? 12.92 * light
    : 1.055 * light ** (1 / 2.4) - 0.055;
}

function table(valueAt: (share: number) => number): Float32Array {
  return Float32Array.from({ length: LEVELS }, (_, level) =>
    valueAt(level / (LEVELS - 1)),
  );
}

/** Turns HDR pixels, of 8 or 16 bits with alpha, into sRGB ones. Highlights roll off and keep their hue. */
export function toneMap(
  pixels: Uint8Array | Uint16Array,
  { primaries, transfer }: Colours,
): Uint8ClampedArray {
  const nitsOf = transfer === PQ ? nitsOfPq : nitsOfHlg;
  const lights = table((signal) => nitsOf(signal) / WHITE_NITS);
  const signals = table((light) => 255 * srgbOf(light));
  const top = 256 ** pixels.BYTES_PER_ELEMENT - 1;
  const lightAt = (at: number): number =>
    lights[Math.round((pixels[at]! / top) * (LEVELS - 1))]!;
  const [reds, greens, blues] = TO_SRGB[primaries] ?? UNCHANGED;
  const mix = (row: Row, r: number, g: number, b: number): number =>
    Math.max(0, row[0] * r + row[1] * g + row[2] * b);

  const mapped = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at += 4) {
    const r = lightAt(at);
    const g = lightAt(at + 1);
    const b = lightAt(at + 2);
    const red = mix(reds, r, g, b);
    const green = mix(greens, r, g, b);
    const blue = mix(blues, r, g, b);
    const peak = Math.max(red, green, blue);
    const over = peak - KNEE;
    const gain =
      over > 0 ? (KNEE + ((1 - KNEE) * over) / (over + 1 - KNEE)) / peak : 1;
    const scale = gain * (LEVELS - 1);
    mapped[at] = signals[Math.round(red * scale)]!;
    mapped[at + 1] = signals[Math.round(green * scale)]!;
    mapped[at + 2] = signals[Math.round(blue * scale)]!;
    mapped[at + 3] = (pixels[at + 3]! / top) * 255;
  }
  return mapped;
}
