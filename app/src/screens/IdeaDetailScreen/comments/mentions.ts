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

/** An `@` starts a mention only at the start of a word, so a mail address does not. */
export function queryAfterEdit(
  before: string,
  after: string,
): MentionQuery | undefined {
  const end = caretAfter(before, after);
  const words = /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{0,40})?)?)$/.exec(
    after.slice(0, end),
  )?.[1];
  return words === undefined
    ? undefined
    : { start: end - words.length - 1, end, words };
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
  if (names.length === 0) return [text];
  const choices = [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => mentionOf(name).replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return text.split(new RegExp(`(${choices.join('|')})(?!\\w)`));
}

/** Deleting a name from the text takes the mention back. */
export function idsMentionedIn(text: string, mentioned: Mentioned): string[] {
  const parts = splitAtMentions(text, Object.values(mentioned));
  return Object.entries(mentioned)
    .filter(([, name]) => parts.includes(mentionOf(name)))
    .map(([id]) => id);
}
