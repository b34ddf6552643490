export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each in its own words, so that its readers find it whatever language is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

/** The first of these tags, such as `es-MX`, for which there is a catalog. */
export function firstKnownLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const code = tag.toLowerCase().split(/[-_]/)[0];
    const known = LANGUAGES.find((language) => language === code);
    if (known) return known;
  }
  return DEFAULT_LANGUAGE;
}
