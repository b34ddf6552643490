import { parseAmount, type Language, type ParsedAmount } from '@frontline/core';
import { t } from 'i18next';
import { dateLocaleOf, decimalSeparator, locale } from '../i18n/device';
import { currentLanguage } from '../i18n/language';

export { decimalSeparator, locale };

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
const percent = new Intl.NumberFormat(locale, { style: 'percent' });
const dayParts = { day: 'numeric', month: 'short' } as const;
const dateParts = { ...dayParts, year: 'numeric' } as const;

/** Making a format is slow, so each language's is kept. */
function dateFormat(parts: Intl.DateTimeFormatOptions) {
  const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};
  return (moment: Date, language = currentLanguage()) =>
    (formats[language] ??= new Intl.DateTimeFormat(
      dateLocaleOf(language),
      parts,
    )).format(moment);
}

const day = dateFormat(dayParts);
const date = dateFormat(dateParts);
const dateTime = dateFormat({
  ...dateParts,
  hour: 'numeric',
  minute: '2-digit',
});

export const timeZone: string = new Intl.DateTimeFormat(
  locale,
).resolvedOptions().timeZone;

/** Reads a typed number the way that this device writes numbers. */
export function readAmount(typed: string): ParsedAmount {
  return parseAmount(typed, decimalSeparator);
}

/** The text to put in an `AmountField`, which `readAmount` reads back unchanged. */
export function amountText(value: number | null | undefined): string {
  if (value === null || value === undefined) return '';
  return value
    .toLocaleString('en', { useGrouping: false, maximumFractionDigits: 20 })
    .replace('.', decimalSeparator);
}

export function formatNumber(value: number): string {
  return number.format(value);
}

/** Takes a ratio: 3 reads "300%". */
export function formatPercent(ratio: number): string {
  return percent.format(ratio);
}

/** Whole amounts are written without decimals. */
export function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: 6,
  }).format(amount);
}

/** Noon of a `YYYY-MM-DD` date on this device, so that no zone shifts the day. */
export function fromCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

/** The `YYYY-MM-DD` date that this device shows at the given moment. */
export function toCalendarDate(moment: Date): string {
  const wallClock = moment.getTime() - moment.getTimezoneOffset() * MINUTE;
  return new Date(wallClock).toISOString().slice(0, 10);
}

/** `language` is for what is printed for someone else. */
export function formatCalendarDate(
  calendarDate: string,
  language?: Language,
): string {
  return date(fromCalendarDate(calendarDate), language);
}

/** A calendar date without its year. */
export function formatDay(calendarDate: string): string {
  return day(fromCalendarDate(calendarDate));
}

export function formatDateTime(isoTime: string): string {
  return dateTime(new Date(isoTime));
}

/** "5 min ago" within a week, and the date after that. */
export function formatRelativeTime(isoTime: string, now = Date.now()): string {
  const age = now - Date.parse(isoTime);
  const whole = (unit: number) => ({ count: Math.floor(age / unit) });
  if (age < MINUTE) return t('common.justNow');
  if (age < HOUR) return t('common.minutesAgo', whole(MINUTE));
  if (age < DAY) return t('common.hoursAgo', whole(HOUR));
  if (age < 7 * DAY) return t('common.daysAgo', whole(DAY));
  return date(new Date(isoTime));
}

/** With its sign: +5, or −37. */
export function formatChange(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}
