import { input } from './en/input.ts';
import { measurement } from './en/measurement.ts';
import { rules } from './en/rules.ts';
import type { Phrase } from './phrase.ts';

/** The part of the catalog that the app ships. */
export const sharedEnglish = { ...input, ...measurement, ...rules };
export type SharedCatalog = typeof sharedEnglish;

/** A rule that is not met. */
export type RulePhrase = Phrase<keyof typeof rules>;
