import { phrase, word } from '../words/phrase.ts';
import { sharedEnglish, type SharedCatalog } from '../words/shared.ts';

export type ParsedAmount =
  { ok: true; value: number | null } | { ok: false; message: string };

// Arabic and Persian digits start at a multiple of 16; Devanagari and Bengali ones start 6 later.
const LOCAL_DIGITS = /[٠-٩۰-۹०-९০-৯]/g;

const MAX_TYPED = 60;

/**
 * Reads a number as people type it: `1234,50`, `1 234.50`, `1.234,50`, `€ 1'234`.
 * A lone separator before exactly three digits could be either kind, so there the
 * device's own decimal separator decides. Empty text is `null`.
 */
export function parseAmount(
  typed: string,
  decimalSeparator: string,
  words: SharedCatalog = sharedEnglish,
): ParsedAmount {
  const malformed = (): ParsedAmount => ({
    ok: false,
    message: word(
      words,
      phrase('input.amountMalformed', {
        typed: typed.trim().slice(0, MAX_TYPED),
        decimalSeparator,
      }),
    ),
  });
  if (typed.trim().length > MAX_TYPED) return malformed();

  const compact = typed
    .normalize('NFKC')
    .replace(LOCAL_DIGITS, (digit) =>
      String((digit.charCodeAt(0) % 16) - (digit > '\u0900' ? 6 : 0)),
    )
    .replace(/[\s'’٬$€£¥₹]/g, '')
    .replace('٫', '.')
    .replace('−', '-');
  if (compact === '') return { ok: true, value: null };

  const separators = compact.replace(/[^.,]/g, '');
  const last = separators.at(-1);
  const looksGrouped = /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(compact);
  const hasFraction =
    last !== undefined &&
    separators.indexOf(last) === separators.length - 1 &&
    (!looksGrouped || last === decimalSeparator || typed.includes('٫'));

  const point = hasFraction ? compact.lastIndexOf(last) : compact.length;
  const whole = compact.slice(0, point);
  const fraction = compact.slice(point + 1);
  // Groups of two are how lakhs and crores are written.
  const wholeIsValid = /^-?(\d*|\d{1,3}([.,])(\d{2,3}\2)*\d{3})$/.test(whole);
  if (!wholeIsValid || !/^\d*$/.test(fraction) || !/\d/.test(compact))
    return malformed();
  return {
    ok: true,
    value: Number(`${whole.replace(/[.,]/g, '')}.${fraction}0`),
  };
}

export function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}
