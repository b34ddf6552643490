import {
  chooseSharedWords,
  DEFAULT_LANGUAGE,
  sharedEnglish,
  type Language,
} from '@frontline/core';
import i18next from 'i18next';
import * as z from 'zod';
import { en } from './en';
import type { Translation } from './translation';

type Strings = { readonly [key: string]: string | readonly string[] | Strings };

const LOADERS: Record<Language, () => Promise<{ translation: Translation }>> = {
  // English is always there, as what the app starts in.
  en: async () => ({ translation: { strings: en, shared: sharedEnglish } }),
  es: () => import('./es'),
};

export function currentLanguage(): Language {
  return i18next.language as Language;
}

/** Browsers give a round million a plural of its own in Spanish, which shop-floor sentences do not need. */
function withMany(strings: Strings): Strings {
  const entries = Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string')
      return [[key, Array.isArray(value) ? value : withMany(value as Strings)]];
    const many = key.replace(/_other$/, '_many');
    return [
      [key, value],
      [many, strings[many] ?? value],
    ];
  });
  return Object.fromEntries(entries);
}

/** Makes a language ready for `t(key, { lng })`, without showing it. */
export async function loadLanguage(language: Language): Promise<Translation> {
  const { translation } = await LOADERS[language]();
  i18next.addResourceBundle(
    language,
    'translation',
    withMany(translation.strings),
  );
  return translation;
}

let wanted = DEFAULT_LANGUAGE;

/** Loads a language and shows it, unless another was asked for meanwhile. Rejects if it cannot be loaded. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  if (language === currentLanguage()) return;
  const { shared } = await loadLanguage(language);
  if (language !== wanted) return;
  chooseSharedWords(shared);
  // For the checks that have no sentence of their own, where zod would answer in English.
  z.config({
    customError:
      language === DEFAULT_LANGUAGE
        ? undefined
        : () => i18next.t('common.invalid'),
  });
  await i18next.changeLanguage(language);
}

/** Calls back after each change of language, until `signal` aborts. */
export function onLanguageChanged(
  listener: () => void,
  signal: AbortSignal,
): void {
  i18next.on('languageChanged', listener);
  signal.addEventListener('abort', () =>
    i18next.off('languageChanged', listener),
  );
}
