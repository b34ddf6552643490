import type * as z from 'zod';

/** Undefined for text that is absent, broken or of another shape. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
