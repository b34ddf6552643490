/** A phrase among another phrase's values. Its key is left open, or the catalog's type would depend on itself. */
export interface InnerPhrase {
  key: string;
  values?: object;
}

/** An entry's second argument, which words an inner phrase from the same catalog. */
export type WordInner = (phrase: InnerPhrase) => string;

/** A sentence, or a function that makes one from values. */
export type Entry = string | ((values: never, word: WordInner) => string);
