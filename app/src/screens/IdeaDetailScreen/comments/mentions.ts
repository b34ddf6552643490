import {
  findMentions,
  foldText,
  isolated,
  mentionStarts,
} from '@frontline/core';

/** The name of each person who was picked, by their id. */
export type Mentioned = Record<string, string>;

/** The `@` and the letters after it that someone is typing, and where they are in the text. */
export type MentionQuery = { start: number; end: number; words: string };

export function mentionOf(name: string): string {
  return `@${name}`;
}

export function namesById(
  people: { id: string; displayName: string }[],
): Mentioned {
  return Object.fromEntries(
    people.map(({ id, displayName }) => [id, displayName]),
  );
}

/** Where the caret is after an edit. Selection events come late or not at all on some keyboards. */
function caretAfter(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail))
    tail++;
  return after.length - tail;
}

/** Two words of up to 40 letters, and the `@` with what stands before it. */
const QUERY_REACH = 83;

export function queryAfterEdit(
  before: string,
  after: string,
): MentionQuery | undefined {
  const end = caretAfter(before, after);
  const tail = after.slice(Math.max(0, end - QUERY_REACH), end);
  const start = mentionStarts(tail).at(-1);
  if (start === undefined) return undefined;
  const words = tail.slice(start + 1);
  return /^([^\s@＠]{1,40}([ \u3000][^\s@＠]{0,40})?)?$/.test(words)
    ? { start: end - words.length - 1, end, words }
    : undefined;
}

export function completeMention(
  text: string,
  { start, end }: MentionQuery,
  name: string,
): string {
  return `${text.slice(0, start)}${mentionOf(name)} ${text.slice(end).replace(/^ /, '')}`;
}

/** Cuts the text so that the parts at odd places are the mentions of these names. */
export function splitAtMentions(text: string, names: string[]): string[] {
  const cuts = findMentions(text, names).flatMap(({ start, end }) => [
    start,
    end,
  ]);
  return [0, ...cuts].map((from, place) => text.slice(from, cuts[place]));
}

/** Deleting a name from the text takes the mention back. */
export function idsMentionedIn(text: string, mentioned: Mentioned): string[] {
  const found = findMentions(text, Object.values(mentioned));
  return Object.entries(mentioned)
    .filter(([, name]) => found.some(({ folded }) => folded === foldText(name)))
    .map(([id]) => id);
}

const isRightToLeft = (text: string) => isolated(text) !== text;

/** The direction of the writer's own words, which a name at their head must not decide. */
export function directionOf(parts: string[]): 'ltr' | 'rtl' | undefined {
  const ownWords = parts.filter((_part, place) => place % 2 === 0).join('');
  const [letter] = /\p{L}/u.exec(ownWords) ?? [];
  if (!letter) return undefined;
  return isRightToLeft(letter) ? 'rtl' : 'ltr';
}

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

/** Where a comment mixes directions, marks its own and sets each mention apart, so that neither reorders the other. */
export function keepDirections(parts: string[]): string[] {
  if (!parts.some(isRightToLeft)) return parts;
  const direction = directionOf(parts);
  return parts.map((part, place) => {
    if (place % 2 === 1) return `\u2068${part}\u2069`;
    return place === 0 && direction ? DIRECTION_MARKS[direction] + part : part;
  });
}
