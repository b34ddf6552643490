import { foldText } from '@frontline/core';

const MAX_WORD_LENGTH = 40;

/** Marks the second copy of a title's word in a document. No word can start with it. */
export const IN_TITLE = '#';

// Chinese, Japanese and Thai have no spaces, so each of their characters is a word.
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[[\p{L}\p{N}\p{M}]--[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]]+/gv;

/** The distinct words of a text, without case or accents. They hold only letters and digits. */
export function wordsOf(text: string): string[] {
  const words = foldText(text).match(WORD) ?? [];
  return [
    ...new Set(
      words.map((word) => word.slice(0, MAX_WORD_LENGTH).toWellFormed()),
    ),
  ];
}
