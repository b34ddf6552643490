import type * as z from 'zod';
import { phrase, word, type Phrase, type ValuesOf } from './phrase.ts';
import { sharedWords, type SharedCatalog } from './shared.ts';

/**
 * A check's zod `error`. Beside its message the issue keeps its phrase, for the server to word,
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
      return word<keyof SharedCatalog>(sharedWords(), said);
    },
  };
}

/** Undefined where the message is zod's own. */
export function phraseOfIssue(issue: z.core.$ZodIssue): Phrase | undefined {
  return (issue as { phrase?: Phrase }).phrase;
}
