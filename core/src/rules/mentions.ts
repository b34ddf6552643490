import { foldText, TEXT_LIMITS } from './text.ts';

/** In these scripts no space parts a name from the words around it. */
const UNSPACED =
  /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3000-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uFF66-\uFF9F]/;
const IN_WORD = /[\p{L}\p{N}\p{M}_]/u;
/** What stands before the @ of a mail address. */
const IN_ADDRESS = /[\w.+\-\u00C0-\u024F@＠]/;
/** Bounds the work on a text that is full of them. */
const MAX_READ = 50;

/** A stretch of text from an `@` to the end of a name, and that name without case or accents. */
export interface MentionSpan {
  start: number;
  end: number;
  folded: string;
}

/** Where an `@` or a full-width `＠` begins a mention. That of a mail address does not. */
export function mentionStarts(text: string): number[] {
  return [...text.matchAll(/[@＠]/g)]
    .map(({ index }) => index)
    .filter((index) => !IN_ADDRESS.test(text.charAt(index - 1)))
    .slice(0, MAX_READ);
}

function mayEndName(last: string, next: string | undefined): boolean {
  if (/\s/.test(last)) return false;
  if (next === undefined || !IN_WORD.test(next)) return true;
  return UNSPACED.test(last) || UNSPACED.test(next);
}

/** Every name that the mention at `start` could be, longest first. */
export function possibleNames(text: string, start: number): MentionSpan[] {
  const [line = ''] = /^\S.*/.exec(text.slice(start + 1)) ?? [];
  const letters = [...line];
  const spans: MentionSpan[] = [];
  let name = '';
  for (const [place, letter] of letters.slice(0, TEXT_LIMITS.name).entries()) {
    name += letter;
    if (mayEndName(letter, letters[place + 1]))
      spans.unshift({
        start,
        end: start + 1 + name.length,
        folded: foldText(name),
      });
  }
  return spans;
}

/** The mentions of these names, in order. Where two names fit, the longer is meant. */
export function findMentions(text: string, names: string[]): MentionSpan[] {
  if (names.length === 0) return [];
  const known = new Set(names.map(foldText));
  const found: MentionSpan[] = [];
  for (const start of mentionStarts(text)) {
    if (start < (found.at(-1)?.end ?? 0)) continue;
    const span = possibleNames(text, start).find(({ folded }) =>
      known.has(folded),
    );
    if (span) found.push(span);
  }
  return found;
}
