import type { Area, Size } from './localMedia';

export type Tool = 'arrow' | 'circle' | 'pen' | 'blur';

/** In units of which the photo's long edge has `MARK_SPAN`, at whatever size it is shown. */
export type Point = { x: number; y: number };

export type Mark = {
  tool: Tool;
  color: string;
  points: [Point, ...Point[]];
  /** What a blur shows in place of the photo, once that has been made. */
  patch?: string;
};

export const MARK_SPAN = 1000;
/** Each line lies on a wider dark one, so that it shows on any background. */
export const LINE_WIDTH = 11;
export const OUTLINE_WIDTH = 17;

/**
 * A blur scales its part of the photo to these sides in turn. However large the part, nine colours
 * are all that is left of it, and no face or text can be worked out from those.
 */
export const BLUR_SIDES = [24, 3, 48];
/** So that a stroke along a line of text covers that line. */
const THINNEST_BLUR = 50;

/** A shorter drag is a tap, which places a mark of the usual size. */
const MAX_TAP_DISTANCE = 20;
const DEFAULT_SIZE = 110;
const ARROW_HEAD = 55;
const ARROW_SPREAD = Math.PI / 6;

const at = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const isTap = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y) < MAX_TAP_DISTANCE;

function arrow(from: Point, tip: Point): string {
  const inward = (value: number) =>
    value + (value > 2 * DEFAULT_SIZE ? -DEFAULT_SIZE : DEFAULT_SIZE);
  const tail = isTap(from, tip) ? { x: inward(tip.x), y: inward(tip.y) } : from;
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (turn: number) =>
    at({
      x: tip.x + ARROW_HEAD * Math.cos(back + turn),
      y: tip.y + ARROW_HEAD * Math.sin(back + turn),
    });
  return `M${at(tail)}L${at(tip)}M${barb(ARROW_SPREAD)}L${at(tip)}L${barb(-ARROW_SPREAD)}`;
}

/** The drag runs across the circle, from one edge to the other. */
function circle(from: Point, to: Point): string {
  const x = (from.x + to.x) / 2;
  const y = (from.y + to.y) / 2;
  const radius = isTap(from, to)
    ? DEFAULT_SIZE
    : Math.hypot(to.x - x, to.y - y);
  const [left, right] = [at({ x: x - radius, y }), at({ x: x + radius, y })];
  const half = `A${at({ x: radius, y: radius })} 0 1 0 `;
  return `M${left}${half}${right}${half}${left}`;
}

export const isBlur = ({ tool }: Mark): boolean => tool === 'blur';

/** What a blur covers on a photo of this size, in whole units of that size and never outside it. */
export function areaOf({ points }: Mark, size: Size): Area {
  const [from] = points;
  const to = points.at(-1) ?? from;
  const scale = Math.max(size.width, size.height) / MARK_SPAN;
  const thinnest = isTap(from, to) ? 1.5 * DEFAULT_SIZE : THINNEST_BLUR;

  function span(a: number, b: number, limit: number): [number, number] {
    const middle = (a + b) / 2;
    const half = Math.max(Math.abs(b - a), thinnest) / 2;
    const start = Math.max(0, Math.floor((middle - half) * scale));
    const end = Math.min(limit, Math.ceil((middle + half) * scale));
    return [start, end - start];
  }
  const [x, width] = span(from.x, to.x, size.width);
  const [y, height] = span(from.y, to.y, size.height);
  return { x, y, width, height };
}

/** A line as SVG path data, which the screen and the saved picture both draw. */
export function pathOf({ tool, points }: Mark): string {
  const [first] = points;
  const last = points.at(-1) ?? first;
  if (tool === 'arrow') return arrow(first, last);
  if (tool === 'circle') return circle(first, last);
  // The nudge makes a single point show as a dot.
  return `M${points.map(at).join('L')}l0.1 0`;
}
