import * as z from 'zod';

/** A list of at most `max` items. zod checks every item before the length, so a longer one is cut first. */
export function boundedList<List extends z.ZodArray>(
  list: List,
  max: number,
): z.ZodType<z.output<List>> {
  return z.preprocess(
    (value) =>
      (Array.isArray(value) ? value.slice(0, max + 1) : value) as unknown,
    list.max(max),
  );
}
