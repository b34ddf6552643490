/** What phones and cameras mostly record at. */
const USUAL_FRAME_RATE = 30;
/** Players report a time a little off the one that they were given. */
const SLACK_FRAMES = 0.1;

/** The time of the frame beside the one that shows at `seconds`. */
export function stepFrame(
  seconds: number,
  frameRate: number | null,
  direction: 1 | -1,
): number {
  const rate = frameRate ?? USUAL_FRAME_RATE;
  const frame = Math.floor(seconds * rate + SLACK_FRAMES) + direction;
  // Up to a whole millisecond, or a player that rounds down would show the frame before.
  return Math.max(0, Math.ceil((frame * 1000) / rate) / 1000);
}
