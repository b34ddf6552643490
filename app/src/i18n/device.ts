import { firstKnownLanguage, type Language } from '@frontline/core';
import { getLocales, type Locale } from 'expo-localization';

/** WebKit passes on a system's language as it is, even "C", on which `Intl` throws. */
function isKnownToIntl({ languageTag }: Locale): boolean {
  try {
    return Boolean(new Intl.NumberFormat(languageTag));
  } catch {
    return false;
  }
}

const preferred = getLocales().filter(isKnownToIntl);
const [first] = preferred;

/** How this device writes numbers, such as `de-DE`. Its keypad has that decimal separator, whatever the app speaks. */
export const locale: string = first?.languageTag ?? 'en-US';

export const decimalSeparator: string = first?.decimalSeparator ?? '.';

export const deviceLanguage: Language = firstKnownLanguage(
  preferred.map(({ languageTag }) => languageTag),
);

/** Dates have words in them, so they follow the app's language, in the order of the device's region. */
export function dateLocaleOf(language: Language): string {
  if (language === firstKnownLanguage([locale])) return locale;
  return language + (/-[A-Z]{2}\b/.exec(locale)?.[0] ?? '');
}
