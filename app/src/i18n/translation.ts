import type { SharedCatalog } from '@frontline/core';

export type Strings = {
  readonly [key: string]: string | readonly string[] | Strings;
};

/** All that the app needs to speak a language. */
export type Translation = { strings: Strings; shared: SharedCatalog };
