/** The form in which text is stored and counted. */
export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts code points, so that an emoji is one character to app and server alike. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Drops case and accents, so that "jose" finds "José". */
export function foldText(text: string): string {
  return cleanText(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[ßæœøłđı]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter),
  );
}

// Unicode gives these letters no decomposition, yet people type them without their marks.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

export const TEXT_LIMITS = {
  titleMin: 3,
  title: 120,
  name: 80,
  reason: 500,
  comment: 1000,
  step: 10_000,
} as const;

/** Far more than any script stacks on one letter. Normalising a run of marks takes time in its length squared. */
export const MAX_MARKS_IN_A_ROW = 64;

// The half-width voicing marks are letters that normalise to marks.
const RUNS_OF_MARKS = /[\p{M}\uFF9E\uFF9F]+/gu;

export function hasOverlongMarks(text: string): boolean {
  return (text.match(RUNS_OF_MARKS) ?? []).some(
    (run) => run.length > MAX_MARKS_IN_A_ROW,
  );
}

/** Whether text is too long for `max` however it normalises: none shrinks to less than a sixth. */
export function isFarTooLong(text: string, max: number): boolean {
  return text.length > 6 * max;
}

const CHANGES_DIRECTION =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Someone's words inside a sentence of ours, marked off so that right-to-left script cannot reorder that sentence. A browser
 * takes a sentence's direction from its first letter, even an isolated one, so a left-to-right mark leads.
 */
export function isolated(text: string): string {
  return CHANGES_DIRECTION.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
