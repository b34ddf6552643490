import { isCurrency } from './currency.ts';
import { phrase, word } from '../words/phrase.ts';
import { sharedWords, type SharedCatalog } from '../words/shared.ts';

export type ParsedAmount =
  { ok: true; value: number | null } | { ok: false; message: string };

// Arabic, Persian and full-width digits start at a multiple of 16; Devanagari and Bengali ones start 6 later.
const LOCAL_DIGITS = /[٠-٩۰-۹०-९০-৯０-９]/g;

const MAX_TYPED = 60;

/** Arabic, Persian, Devanagari, Bengali and full-width digits as 0 to 9. */
export function westernDigits(text: string): string {
  return text.replace(LOCAL_DIGITS, (digit) =>
    String(
      (digit.charCodeAt(0) % 16) -
        (digit > '\u0900' && digit < '\uff00' ? 6 : 0),
    ),
  );
}

/** Where these are written, the point groups thousands whatever the device says. */
const COMMA_CURRENCY =
  /^(kr|r\$|zł|kč|lei|rp|₽|руб|₺|₫|₴|brl|dkk|nok|sek|pln|czk|huf|ars|clp|cop)$/;
/** And here the comma does. A bare $ or € is written both ways. */
const POINT_CURRENCY = /^(us\$|[£¥₹₩₱円元원]|usd|mxn|gbp|jpy|cny|inr|krw)$/;
const CURRENCY_WORD =
  /^([a-z]{0,3}[$€£¥₹₩₪₱₦฿₡]|円|元|원|ft|fr|rs|rm|lps|[sb]\/|euros?|pesos?|dollars?|d[oó]lar(es)?|quetzal(es)?|lempiras?|c[oó]rdobas?|col[oó]n(es)?)$/;
/** Quetzales and lempiras, in front only: "5 L" is five lakh. */
const LETTER_SIGN = /^[ql]\.?$/;
/** What stands before and after the number. A sign may come before the currency or after it. */
const PARTS =
  /^([+-]?)((?:kr|fr|rs|rp|lps|[ql]|[sb]\/)\.|[^\d.,+-]+)?([+-]?)([\d.,]*?)([^\d.,+-]+\.?)?$/;

function isMoneySign(sign: string): boolean {
  return (
    COMMA_CURRENCY.test(sign) ||
    CURRENCY_WORD.test(sign) ||
    isCurrency(sign.toUpperCase())
  );
}

/**
 * Reads a number as people type it: `1234,50`, `1 234.50`, `1.234,50`, `€ 1'234`, `USD 500`.
 * A lone separator before exactly three digits could be either kind, so it groups thousands
 * if it does on this device or in the currency. Empty text is `null`.
 */
export function parseAmount(
  typed: string,
  decimalSeparator: string,
  words: SharedCatalog = sharedWords(),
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

  // Normalizing would turn 10³ into 103, and ½ into 1⁄2.
  if (/[²³¹¼-¾\u2070-\u209f\u2150-\u218f\u2460-\u24ff]/.test(typed))
    return malformed();

  const spaced = westernDigits(typed.normalize('NFKC'));
  // A space or an apostrophe groups thousands. "12 50" and "5'10" are two numbers.
  if (/\d[\s'’]+(?!\d{3}(?!\d))\d/.test(spaced)) return malformed();

  const written = spaced
    .replace(/[\s'’٬]/g, '')
    .replace('٫', '.')
    .replace('−', '-')
    .replace(/(\d)[.,][-–]{1,2}(?!\d)/, '$1')
    .toLowerCase();
  if (written === '') return { ok: true, value: null };

  const [
    ,
    outerSign = '',
    before = '',
    innerSign = '',
    digits = '',
    after = '',
  ] = PARTS.exec(written) ?? [];
  const signs = [before.replace(LETTER_SIGN, ''), after]
    .filter(Boolean)
    .map((sign) => sign.replace(/\.$/, ''));
  if (!signs.every(isMoneySign) || (outerSign && innerSign)) return malformed();
  const compact = (outerSign + innerSign).replace('+', '') + digits;

  const separators = compact.replace(/[^.,]/g, '');
  const last = separators.at(-1);
  const looksGrouped = /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(compact);
  const groupsWithLast = last === '.' ? COMMA_CURRENCY : POINT_CURRENCY;
  const isDecimalHere =
    last === decimalSeparator &&
    !signs.some((sign) => groupsWithLast.test(sign));
  const hasFraction =
    last !== undefined &&
    separators.indexOf(last) === separators.length - 1 &&
    (!looksGrouped || isDecimalHere || typed.includes('٫'));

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
