import { input } from './en/input.ts';
import { measurement } from './en/measurement.ts';
import { rules } from './en/rules.ts';
import type { Phrase } from './phrase.ts';

/** The part of the catalog that the app ships. */
export const sharedEnglish = { ...input, ...measurement, ...rules };
export type SharedCatalog = typeof sharedEnglish;

let chosen = sharedEnglish;

/** What the rules and the schemas speak when they are given no catalog. */
export function sharedWords(): SharedCatalog {
  return chosen;
}

/** For a program with one reader, as the app is. The server has many, so it passes each one's catalog. */
export function chooseSharedWords(words: SharedCatalog): void {
  chosen = words;
}

/** A rule that is not met. */
export type RulePhrase = Phrase<keyof typeof rules>;
