import { LINE_HEIGHT, SHEET } from './sheetStyle';

const TYPE_SIZES = [20, 18, 16, 14, 13];
/** A generous width of a letter, as a share of the type size. */
const LETTER_WIDTH = 0.56;

/** The largest type that the texts fit in. Where none does, the longest ones lose lines. */
export function fitText(
  texts: string[],
  room: number,
): { size: number; lines: number[] } {
  const linesAt = (size: number) =>
    texts.map((text) =>
      text
        .split('\n')
        .reduce(
          (sum, line) =>
            sum +
            Math.max(
              1,
              Math.ceil((line.length * size * LETTER_WIDTH) / SHEET.width),
            ),
          0,
        ),
    );
  const total = (lines: number[]) =>
    lines.reduce((sum, count) => sum + count, 0);
  const capacity = (size: number) => Math.floor(room / (size * LINE_HEIGHT));
  const size =
    TYPE_SIZES.find((each) => total(linesAt(each)) <= capacity(each)) ??
    Math.min(...TYPE_SIZES);

  const needed = linesAt(size);
  let most = Math.max(1, capacity(size));
  const capped = () => needed.map((count) => Math.min(count, most));
  while (most > 1 && total(capped()) > capacity(size)) most -= 1;
  const spare = Math.floor(
    Math.max(0, capacity(size) - total(capped())) / texts.length,
  );
  return { size, lines: capped().map((count) => count + spare) };
}
