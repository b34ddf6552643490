import { emailSchema, foldText } from '@frontline/core';
import { readName, spokenName } from '../roster/cells.ts';

export interface ListEntry {
  /** From 1. */
  line: number;
  /** The address, or the text that could not be read as one. */
  text: string;
  kind: 'address' | 'invalid' | 'no_address';
  name: string | null;
  /** Words stood in cells of their own, as in a table's row. */
  hasLooseWords?: boolean;
  /** There were words, but none was surely the name. */
  nameLeftOut?: boolean;
}

interface Token {
  text: string;
  /** The text that it was found in, and where. */
  source: string;
  index: number;
}

/** The words between two separators, and the separator behind them. */
interface Cell {
  words: string[];
  end?: string;
}

// A quoted name, a bracketed note, a separator, or a word.
const TOKEN = /"[^"]*"|\([^()]*\)|[\t,;|]|[^\s,;|<>"()[\]]+/g;
const SEPARATOR = /^[\t,;|]$/;
// In "ana. lima@acme.test" the first word is no name, and the rest is someone else's address.
const START_OF_ADDRESS = /^(\p{Ll}[\p{L}\w.+-]*|\p{Lu}[\p{L}\w-]+\.)$/u;
const NAME = /^[\p{L}\p{M} .,'’-]+$/u;
/** "Ana Lima" or "Bo van der Berg", but not "Packing" or "Forklift driver". */
const FULL_NAME = /^\p{Lu}\S* (.* )?\p{Lu}\S*$/u;
const MAX_NAME_LENGTH = 160;

function toName(text: string): string | null {
  if (text.length > MAX_NAME_LENGTH) return null;
  const bare = text.replaceAll('"', '').replace(/^[\s'-]+|[\s':-]+$/g, '');
  return NAME.test(bare) ? readName(spokenName(bare)) : null;
}

const textOf = (cell: Cell | undefined) => cell?.words.join(' ') ?? '';

/** Never repairs an address, since the result could be someone else's. */
function toEntry(line: number, word: string): ListEntry {
  const text = word.replace(/^'?(mailto:)?|['.:]{1,3}$/gi, '');
  const email = emailSchema.safeParse(text).data;
  return {
    line,
    text: email ?? text,
    kind: email ? 'address' : 'invalid',
    name: null,
  };
}

/** An address may stand in quotes or brackets too. Other bracketed notes are dropped. */
function* tokenize(source: string): Generator<Token> {
  for (const { 0: text, index } of source.matchAll(TOKEN)) {
    if (/^["(]/.test(text) && text.includes('@'))
      yield* tokenize(text.slice(1, -1));
    else if (!text.startsWith('(')) yield { text, source, index };
  }
}

function follows({ source, index }: Token, text: string): boolean {
  return source.endsWith(text, index);
}

/** Whether the part of an address before its @ has a word of a name. */
function spells(email: string, name: string): boolean {
  const mailbox = foldText(email.slice(0, email.indexOf('@')));
  return (foldText(name).match(/\p{L}{3,}/gu) ?? []).some((word) =>
    mailbox.includes(word),
  );
}

/** As mail programs write it: `Ana Lima <…>`, or `van der Berg, Bo <…>`. */
function nameBeforeBracket(cells: Cell[], email: string): string | null {
  const [own, earlier] = [textOf(cells.at(-1)), cells.at(-2)];
  // In "Packing, Ana Lima <…>" the name is whole without the first cell.
  const isSurname =
    cells.length === 2 &&
    earlier?.end === ',' &&
    (!FULL_NAME.test(own.replace(/ \p{L}\.?$/u, '')) ||
      spells(email, textOf(earlier)));
  return (isSurname && toName(`${textOf(earlier)}, ${own}`)) || toName(own);
}

/** "Night Shift" looks as much like a name as "Ana Lima", so a cell is one only if the address spells part of it. */
function nameAmong(cells: Cell[], email: string): string | null {
  const [name = null, ...others] = cells
    .flatMap((cell) => toName(textOf(cell)) ?? [])
    .filter((words) => FULL_NAME.test(words) && spells(email, words));
  return others.length === 0 ? name : null;
}

interface Found {
  entry: ListEntry;
  before: Cell[];
  isBracketed: boolean;
}

function named(
  { entry, before, isBracketed }: Found,
  after: Cell[],
): ListEntry {
  const name = isBracketed
    ? nameBeforeBracket(before, entry.text)
    : nameAmong([...before, ...after], entry.text);
  const hasWords = (cell: Cell) => /\p{L}/u.test(textOf(cell));
  return {
    ...entry,
    name,
    hasLooseWords:
      !isBracketed && [...before.slice(0, -1), ...after].some(hasWords),
    nameLeftOut: !name && [...before, ...after].some(hasWords),
  };
}

/** Reads the addresses in a line that has no headings above it, such as a mail's list of recipients. */
export function* readFreeLine(
  line: number,
  text: string,
): Generator<ListEntry, void> {
  // Held back, since words behind a line's last address belong to it.
  let last: Found | undefined;
  let cell: Cell = { words: [] };
  let cells = [cell];
  for (const token of tokenize(text.replace(/^\s*(to|cc|bcc|from):/i, ''))) {
    if (SEPARATOR.test(token.text)) {
      if (cell.words.length === 0) continue;
      cell.end = token.text;
      cells.push((cell = { words: [] }));
    } else if (token.text.includes('@')) {
      const before = textOf(cell);
      const isBroken =
        START_OF_ADDRESS.test(before) && follows(token, `${before} `);
      if (last) yield named(last, []);
      last = {
        entry: toEntry(line, isBroken ? `${before} ${token.text}` : token.text),
        before: cells,
        isBracketed: follows(token, '<') && before !== '',
      };
      cells = [(cell = { words: [] })];
    } else if (token.text !== 'and') cell.words.push(token.text);
  }
  if (last) yield named(last, cells);
}
