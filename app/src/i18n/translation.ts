import type { SharedCatalog } from '@frontline/core';
import type { en } from './en';

/** The same keys, with any words. */
type Reworded<Part> = Part extends string
  ? string
  : Part extends readonly string[]
    ? readonly string[]
    : { readonly [Key in keyof Part]: Reworded<Part[Key]> };

/** All that the app needs to speak a language. */
export type Translation = {
  strings: Reworded<typeof en>;
  shared: SharedCatalog;
};
