/** As the reader's device writes it, or with no `locale` as it is stored. */
export const written = (number: number, locale?: string): string =>
  locale
    ? number.toLocaleString(locale, { maximumSignificantDigits: 15 })
    : String(number);

export const withUnit = (reading: {
  after: number;
  unit: string;
  locale?: string;
}): string =>
  `${written(reading.after, reading.locale)} ${reading.unit}`.trim();
