import type { Unmet } from '../contract/common.ts';
import type { Catalog } from './catalog.ts';
import type { Entry, InnerPhrase } from './entry.ts';

export type PhraseKey = keyof Catalog;

/** What follows a key in a call: its values, or nothing. */
export type ValuesOf<Key extends PhraseKey> = Catalog[Key] extends string
  ? []
  : Catalog[Key] extends (values: infer Values, word: never) => string
    ? [values: Values]
    : never;

/** Something to say, in no language yet. It is plain JSON, so it can be stored or sent to a worker. */
export interface Phrase<Key extends PhraseKey = PhraseKey> {
  key: Key;
  values?: object;
}

export function phrase<Key extends PhraseKey>(
  key: Key,
  ...[values]: ValuesOf<Key>
): Phrase<Key> {
  return { key, values: values as object | undefined };
}

/** The sentence for a phrase, from a catalog or from a part of one that has its key. */
export function word<Key extends PhraseKey>(
  words: Pick<Catalog, NoInfer<Key>>,
  said: Phrase<Key>,
): string {
  function lookUp({ key, values }: InnerPhrase): string {
    const entry = words[key as Key] as Entry;
    // `phrase` has checked the values against the key.
    return typeof entry === 'string' ? entry : entry(values as never, lookUp);
  }
  return lookUp(said);
}

/** The API's `code` for a refusal or an unmet rule: its key, up to the first dot. */
export function codeOf({ key }: Phrase): string {
  return key.replace(/\..*/, '');
}

export function toUnmet<Key extends PhraseKey>(
  words: Pick<Catalog, NoInfer<Key>>,
  rule: Phrase<Key>,
): Unmet {
  return { code: codeOf(rule), message: word(words, rule) };
}
