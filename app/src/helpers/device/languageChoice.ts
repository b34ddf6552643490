import { LANGUAGES, type Language } from '@frontline/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLanguage } from '../../i18n/device';
import { showLanguage } from '../../i18n/language';
import { wait } from '../wait';

/** public/start.js reads it too. */
const LANGUAGE_KEY = 'frontline:language';
const PATIENCE_MS = 4000;

let picked: Language | undefined;

/** For a screen that is waiting: on a slow network it starts without the language, which follows. */
export async function showLanguageSoon(language: Language): Promise<void> {
  const patience = new AbortController();
  await Promise.race([
    showLanguage(language).catch(() => undefined),
    wait(PATIENCE_MS, patience.signal),
  ]);
  patience.abort();
}

/** Shows the language that was last chosen here, or else the device's. */
export async function showStartingLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(LANGUAGE_KEY).catch(() => null);
  const chosen = LANGUAGES.find((language) => language === stored);
  await showLanguageSoon(chosen ?? deviceLanguage);
}

/** Null follows the device again. A full device only forgets the choice. */
export function rememberLanguage(language: Language | null): void {
  const writing = language
    ? AsyncStorage.setItem(LANGUAGE_KEY, language)
    : AsyncStorage.removeItem(LANGUAGE_KEY);
  writing.catch(() => undefined);
}

/** A choice made before signing in. */
export async function pickLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  picked = language;
  rememberLanguage(language);
}

/** What was picked since the last sign-in, for the one person who signs in next. */
export function takePickedLanguage(): Language | undefined {
  const language = picked;
  picked = undefined;
  return language;
}
