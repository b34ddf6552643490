import { MEDIA_LIMITS } from '@frontline/core';

/** The part of a clip that is kept, in seconds from its start. */
export type Trim = { start: number; end: number };

const LONGEST = MEDIA_LIMITS.videoSeconds;
const SHORTEST = 1;

const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Undefined for a clip that fits whole, or whose length this device cannot tell. */
export function firstMinute(duration: number | null): Trim | undefined {
  const isTooLong = Math.round(duration ?? 0) > LONGEST;
  return isTooLong ? { start: 0, end: LONGEST } : undefined;
}

/** Moves one end to a whole second. The other follows where the part would get too long or too short. */
export function moveEnd(
  trim: Trim,
  which: keyof Trim,
  seconds: number,
  duration: number,
): Trim {
  if (which === 'start') {
    const start = clamp(
      Math.round(seconds),
      0,
      Math.floor(duration) - SHORTEST,
    );
    const latest = Math.min(duration, start + LONGEST);
    // A start past the end begins a new part, of the full length.
    const end =
      trim.end < start + SHORTEST ? latest : Math.min(trim.end, latest);
    return { start, end };
  }
  const end = clamp(Math.round(seconds), SHORTEST, duration);
  return { start: clamp(trim.start, end - LONGEST, end - SHORTEST), end };
}
