import { emailSchema, TEXT_LIMITS, textSchema } from '@frontline/core';

export interface ListEntry {
  /** From 1. */
  line: number;
  /** The address, or the text that could not be read as one. */
  text: string;
  kind: 'address' | 'invalid' | 'no_address';
  name: string | null;
}

interface Columns {
  separator: string;
  email: number;
  /** In the order in which they make a name. */
  name: number[];
}

interface Token {
  text: string;
  /** The text that it was found in, and where. */
  source: string;
  index: number;
}

/** Among more cells than this, none is taken for a name. */
const MAX_NAME_CELLS = 30;

// A quoted name, a bracketed note, a separator, or a word.
const TOKEN = /"[^"]*"|\([^()]*\)|[\t,;|]|[^\s,;|<>"()[\]]+/g;
// A spreadsheet puts quotes around a cell that has a line break in it.
const ROW = /(?:(?<![^\n\t,;|])"[^"@]*"(?=[\n\t,;|])|[^\n])*\n/g;
const SEPARATOR = /^[\t,;|]$/;
// In "ana. lima@acme.test" the first word is no name, and the rest is someone else's address.
const START_OF_ADDRESS = /^(\p{Ll}[\p{L}\w.+-]*|\p{Lu}[\p{L}\w-]+\.)$/u;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

const EMAIL_HEADING =
  /^((work|business|primary|user) )?(e ?)?mail( ?add?ress?e?)?$/;
const NAME_HEADINGS = [
  [/^(first|given) ?name$/, /^((last|family) ?name|surname)$/],
  [/^((full|display|employee) ?)?name$/],
];

const NAME = /^[\p{L}\p{M} .'’-]+$/u;
const nameSchema = textSchema('name', 1, TEXT_LIMITS.name);

function toName(words: string[]): string | null {
  const raw = words.join(' ');
  if (raw.length > 2 * TEXT_LIMITS.name) return null;
  const text = raw.replaceAll('"', '').replace(/\s+/g, ' ');
  // Directories and mail programs write "Lima, Ana".
  const spoken = text
    .replace(/^([^,]+),([^,]+)$/, '$2 $1')
    .replace(/^[\s'-]+|[\s':-]+$/g, '');
  return NAME.test(spoken) ? (nameSchema.safeParse(spoken).data ?? null) : null;
}

/** Never repairs an address, since the result could be someone else's. */
function toEntry(line: number, word: string, name: string | null): ListEntry {
  const text = word.replace(/^'?(mailto:)?|['.:]{1,3}$/gi, '');
  const email = emailSchema.safeParse(text).data;
  return {
    line,
    text: email ?? text,
    kind: email ? 'address' : 'invalid',
    name,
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

/** One cell is a name, and so are two of one word each. More could be anything. */
function nameAmong(cells: string[][], isSurnameFirst: boolean): string | null {
  if (cells.length > MAX_NAME_CELLS) return null;
  const names = cells.flatMap((cell) => toName(cell) ?? []);
  if (names.length === 1) return toName(names);
  if (names.length !== 2 || names.some((name) => name.includes(' ')))
    return null;
  return toName(isSurnameFirst ? names.toReversed() : names);
}

/** Without headings, only the words right next to an address are taken for its name. */
function* readFreeLine(line: number, text: string): Generator<ListEntry, void> {
  // Held back, since a line's only address may have its name behind it.
  let last: ListEntry | undefined;
  let count = 0;
  let cells: string[][] = [[]];
  for (const token of tokenize(text.replace(/^\s*(to|cc|bcc|from):/i, ''))) {
    const cell = cells.at(-1) ?? [];
    if (SEPARATOR.test(token.text)) {
      if (cell.length > 0) cells.push([]);
    } else if (token.text.includes('@')) {
      const before = cell.join(' ');
      const isBroken =
        START_OF_ADDRESS.test(before) && follows(token, `${before} `);
      if (last) yield last;
      last = toEntry(
        line,
        isBroken ? `${before} ${token.text}` : token.text,
        nameAmong(cells, follows(token, '<')),
      );
      count += 1;
      cells = [[]];
    } else if (token.text !== 'and') cell.push(token.text);
  }
  if (!last) return;
  if (count === 1) last.name ??= toName(cells[0] ?? []);
  yield last;
}

function splitCells(text: string, separator: string): string[] {
  const cells = [''];
  let isQuoted = false;
  for (const character of text) {
    if (character === '"') isQuoted = !isQuoted;
    else if (character === separator && !isQuoted) cells.push('');
    else cells.push(`${cells.pop()}${character}`);
  }
  return cells.map((cell) => cell.trim());
}

function readHeadings(text: string): Columns | undefined {
  const separator = /[\t;,|]/.exec(text)?.[0];
  if (!separator) return undefined;
  const headings = splitCells(text, separator).map((cell) =>
    cell.toLowerCase().replace(/[\s_-]+/g, ' '),
  );
  const find = (pattern: RegExp) =>
    headings.findIndex((heading) => pattern.test(heading));
  const email = find(EMAIL_HEADING);
  const name = NAME_HEADINGS.map((patterns) => patterns.map(find)).find(
    (found) => !found.includes(-1),
  );
  return email < 0 ? undefined : { separator, email, name: name ?? [] };
}

/** Under headings, other columns are ignored: one may hold the address of a supervisor. */
function* readRow(
  line: number,
  text: string,
  columns: Columns,
): Generator<ListEntry, void> {
  const cells = splitCells(text, columns.separator);
  if (cells.length === 1) return yield* readFreeLine(line, text);
  const name = toName(columns.name.map((index) => cells[index] ?? ''));
  for (const entry of readFreeLine(line, cells[columns.email] ?? ''))
    yield { ...entry, name: name ?? entry.name };
}

/**
 * Reads one address, or a list pasted from a spreadsheet or a mail program. It takes time in
 * proportion to the text, and reads no further than its caller does.
 */
export function* readAddressList(pasted: string): Generator<ListEntry> {
  let columns: Columns | undefined;
  let nextLine = 1;
  const plain = pasted.replace(INVISIBLE, '').replace(/\r\n?/g, '\n');
  for (const [row] of `${plain}\n`.matchAll(ROW)) {
    const line = nextLine;
    nextLine += row.split('\n').length - 1;
    const text = row.slice(0, -1).replaceAll('\n', ' ');
    if (!/[^\s,;|"]/.test(text)) continue;
    if (!text.includes('@')) columns = readHeadings(text) ?? columns;
    const found = columns
      ? readRow(line, text, columns)
      : readFreeLine(line, text);
    const first = found.next();
    yield first.done
      ? { line, text: text.trim(), kind: 'no_address', name: null }
      : first.value;
    yield* found;
  }
}
