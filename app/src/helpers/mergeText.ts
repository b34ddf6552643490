import { diff3Merge } from 'node-diff3';

const SENTENCE_OR_BREAK = /\n+|\S.*?(?:[.!?](?=\s|$)|$)/gm;

const isBreak = (piece: string) => piece.startsWith('\n');

function split(text: string): string[] {
  return (text.match(SENTENCE_OR_BREAK) ?? []).map((piece) =>
    isBreak(piece) ? piece : piece.trimEnd(),
  );
}

function join(pieces: string[]): string {
  return pieces
    .join(' ')
    .replace(/ ?(\n+) ?/g, '$1')
    .trim();
}

/** Gives the original the full stop that `text` put after it, so that it is the same sentence in both. */
function closedAsIn(text: string, original: string): string {
  const next = text.startsWith(original) ? text.charAt(original.length) : '';
  return original && /[.!?]/.test(next) ? original + next : original;
}

/**
 * Keeps what two people each did to one original, sentence by sentence. What both left alone appears
 * once. Where both rewrote the same sentence, theirs is followed by `gap` and mine.
 */
export function mergeText(
  original: string,
  theirs: string,
  mine: string,
  gap = '\n\n',
): string {
  const regions = diff3Merge(
    split(mine),
    split(closedAsIn(mine, closedAsIn(theirs, original))),
    split(theirs),
  );
  return join(
    regions.flatMap(({ ok, conflict }) => {
      if (!conflict) return ok ?? [];
      const { a: own, o: replaced, b: other } = conflict;
      const isKeptBy = (side: string[], piece: string) =>
        isBreak(piece) || !replaced.includes(piece) || side.includes(piece);
      const first = other.filter((piece) => isKeptBy(own, piece));
      const second = own.filter(
        (piece) =>
          isBreak(piece) ||
          !(other.includes(piece) || replaced.includes(piece)),
      );
      if (second.every(isBreak)) return first;
      const areRivals =
        original === '' ||
        replaced.some((piece) => ![...own, ...other].includes(piece));
      return areRivals && first.length > 0
        ? join(first) + gap + join(second)
        : [...first, ...second];
    }),
  );
}

/** `mergeText` for a field of one line. */
export function mergeLine(
  original: string,
  theirs: string,
  mine: string,
): string {
  return mergeText(original, theirs, mine, ' / ');
}
