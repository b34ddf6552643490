import type * as z from 'zod';
import { phrase, word, type Phrase, type ValuesOf } from './phrase.ts';
import { sharedEnglish, type SharedCatalog } from './shared.ts';

/**
 * A check's zod `error`. The issue's message is English, and the issue also keeps its phrase,
 * since zod copies an issue's own fields after asking for its message.
 */
export function says<Key extends keyof SharedCatalog>(
  key: Key,
  ...values: ValuesOf<Key>
): { error: (issue: object) => string } {
  const said = phrase<Key>(key, ...values);
  return {
    error(issue) {
      Object.assign(issue, { phrase: said });
      return word<keyof SharedCatalog>(sharedEnglish, said);
    },
  };
}

/** Undefined where the message is zod's own. */
export function phraseOfIssue(issue: z.core.$ZodIssue): Phrase | undefined {
  return (issue as { phrase?: Phrase }).phrase;
}
