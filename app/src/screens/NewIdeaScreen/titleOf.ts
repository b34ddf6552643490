import { TEXT_LIMITS } from '@frontline/core';

/** A title this long still shows whole on a card. */
const SHORT_TITLE = 80;

/** A title for what was done: its first sentence, cut at a word if it is long. */
export function titleOf(text: string): string {
  const whole = text.trim();
  const [sentence = ''] = whole.split(/[.!?](?:\s+(?=\p{Lu})|$)|[\n。]/u);
  const title =
    [...sentence.trim()].length < TEXT_LIMITS.titleMin ? whole : sentence;
  const letters = [...title.trim().replace(/\s+/g, ' ')];
  if (letters.length <= SHORT_TITLE) return letters.join('');
  const start = letters.slice(0, SHORT_TITLE).join('');
  return `${start.replace(/ \S{0,20}$/u, '')}…`;
}
