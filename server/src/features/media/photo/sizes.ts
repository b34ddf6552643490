export interface Size {
  width: number;
  height: number;
}

/** The largest texture that phones and browsers draw. */
const LONGEST_EDGE = 16_000;

/** Scales down, never up, to an area. A limit on the long edge alone would make a long screenshot unreadable. */
export function withinArea({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(
    1,
    Math.sqrt(pixels / (width * height)),
    LONGEST_EDGE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
