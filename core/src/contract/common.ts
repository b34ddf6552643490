import * as z from 'zod';
import {
  cleanText,
  hasOverlongMarks,
  isFarTooLong,
  textLength,
} from '../rules/text.ts';
import type { FieldName } from '../words/en/input.ts';
import { says } from '../words/issues.ts';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

// PostgreSQL cannot store NUL, and half a surrogate pair would come back changed.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed, trimmed and counted by the one rule. */
export function textSchema(
  field: FieldName,
  min: number,
  max: number,
): z.ZodString {
  const required = says('input.required', { field });
  const tooLong = says('input.tooLong', { field, limit: max });
  // The checks that abort are quick on any text, and keep the costly kinds from the rest.
  return z
    .string(required)
    .trim()
    .refine((text) => !isFarTooLong(text, max), { ...tooLong, abort: true })
    .refine((text) => !UNSTORABLE.test(text) && !hasOverlongMarks(text), {
      ...says('input.unstorable', { field }),
      abort: true,
    })
    .overwrite(cleanText)
    .refine(
      (text) => textLength(text) >= min,
      min === 1 ? required : says('input.tooShort', { field, limit: min }),
    )
    .refine((text) => textLength(text) <= max, tooLong)
    .meta({ minLength: min, maxLength: max });
}

/** Text that may be left out. Empty text is null. */
export function optionalTextSchema(
  field: FieldName,
  max: number,
): z.ZodNullable<z.ZodString> {
  return textSchema(field, 0, max)
    .nullable()
    .overwrite((text) => text || null);
}

// No quotes, comments or routing marks: each would give one mailbox many addresses.
const EMAIL =
  /^[\w'&+\u00C0-\u024F-]+(\.[\w'&+\u00C0-\u024F-]+)*@([a-z\d\u00DF-\u024F][a-z\d\u00DF-\u024F-]*\.)+[a-z][a-z\d-]+$/;

// Node, browsers and phones all have it, though it is no part of the language.
declare const URL: new (address: string) => { hostname: string };

/** `bäckerei.test` as mail servers spell it. A phone's URL cannot convert it, and leaves that to the server. */
export function asciiDomain(domain: string): string {
  if (/^[\w.-]*$/.test(domain) || !/^[\p{L}\p{M}\d.-]+\.[a-z]+$/u.test(domain))
    return domain;
  try {
    const { hostname } = new URL(`http://${domain}`);
    return hostname.includes('xn--') ? hostname : domain;
  } catch {
    return domain;
  }
}

export const emailSchema = z
  .string(says('input.emailMissing'))
  .trim()
  .max(254, { ...says('input.emailTooLong'), abort: true })
  .toLowerCase()
  .normalize()
  .overwrite((email) => email.replace(/(?<=@)[^@]+$/, asciiDomain))
  .regex(EMAIL, says('input.emailMalformed'));

export const calendarDateSchema = z.iso
  .date(says('input.dateMalformed'))
  .refine((date) => date >= '1900', says('input.dateTooEarly'));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A name such as `Europe/Madrid`. */
export const timeZoneSchema = z
  .string()
  .max(60, { ...says('input.timeZoneUnknown'), abort: true })
  .refine(isTimeZone, says('input.timeZoneUnknown'));

/** Money or hours, to two decimals. */
export function amountSchema(field: FieldName, max: number): z.ZodNumber {
  return z
    .number(says('input.notNumber', { field }))
    .min(0, says('input.negative', { field }))
    .max(max, says('input.tooLarge', { field, limit: max }))
    .multipleOf(0.01, says('input.tooPrecise', { field }));
}

/**
 * For a change's body: the values that its writer saw in the fields that it sends. If one of them has
 * become something else since, the reply is 409 `edit_conflict`, with those fields in `unmet`.
 */
export const expectedShape = {
  expected: z.record(z.string(), z.unknown()).optional(),
};

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of an action that has nothing to return. */
export const okSchema = z.object({ ok: z.literal(true) });

export const unmetSchema = z.object({ code: z.string(), message: z.string() });
export type Unmet = z.infer<typeof unmetSchema>;

export const errorSchema = unmetSchema.extend({
  /** On a 422, each rule that is not met. On a 400 or an `edit_conflict`, each field at fault, by name. */
  unmet: z.array(unmetSchema).optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
