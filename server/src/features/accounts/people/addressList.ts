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

const nameSchema = textSchema('name', 1, TEXT_LIMITS.name).regex(
  /^[\p{L}\p{M} .'’-]+$/u,
);

function toName(words: string[]): string | null {
  const text = words.join(' ').replaceAll('"', '').replace(/\s+/g, ' ');
  if (text.length > 2 * TEXT_LIMITS.name) return null;
  // Directories and mail programs write "Lima, Ana".
  const spoken = text
    .replace(/^([^,]+),([^,]+)$/, '$2 $1')
    .replace(/^[\s'-]+|[\s':-]+$/g, '');
  return nameSchema.safeParse(spoken).data ?? null;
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
function tokenize(text: string): string[] {
  return (text.match(TOKEN) ?? []).flatMap((token) => {
    if (/^["(]/.test(token) && token.includes('@'))
      return tokenize(token.slice(1, -1));
    return token.startsWith('(') ? [] : [token];
  });
}

/** One cell is a name, and so are two of one word each. More could be anything. */
function nameAmong(cells: string[][], isSurnameFirst: boolean): string | null {
  const names = cells.flatMap((cell) => toName(cell) ?? []);
  if (names.length === 1) return toName(names);
  if (names.length !== 2 || names.some((name) => name.includes(' ')))
    return null;
  return toName(isSurnameFirst ? names.toReversed() : names);
}

/** Without headings, only the words right next to an address are taken for its name. */
function readFreeLine(line: number, text: string): ListEntry[] {
  const entries: ListEntry[] = [];
  let cells: string[][] = [[]];
  for (const token of tokenize(text.replace(/^\s*(to|cc|bcc|from):/i, ''))) {
    const cell = cells.at(-1) ?? [];
    if (SEPARATOR.test(token)) cells.push([]);
    else if (token.includes('@')) {
      const spaced = `${cell.join(' ')} ${token}`;
      const isBroken =
        START_OF_ADDRESS.test(cell.join(' ')) && text.includes(spaced);
      entries.push(
        toEntry(
          line,
          isBroken ? spaced : token,
          nameAmong(cells, text.includes(`<${token}`)),
        ),
      );
      cells = [[]];
    } else if (token !== 'and') cell.push(token);
  }
  const [only, ...others] = entries;
  if (only && others.length === 0)
    only.name ??= toName(cells.find((cell) => cell.length > 0) ?? []);
  return entries;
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
function readRow(line: number, text: string, columns: Columns): ListEntry[] {
  const cells = splitCells(text, columns.separator);
  if (cells.length === 1) return readFreeLine(line, text);
  const name = toName(columns.name.map((index) => cells[index] ?? ''));
  return readFreeLine(line, cells[columns.email] ?? '').map((entry) => ({
    ...entry,
    name: name ?? entry.name,
  }));
}

/** Reads one address, or a list pasted from a spreadsheet or a mail program. */
export function readAddressList(pasted: string): ListEntry[] {
  const entries: ListEntry[] = [];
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
    for (const entry of found) entries.push(entry);
    if (found.length === 0)
      entries.push({ line, text: text.trim(), kind: 'no_address', name: null });
  }
  return entries;
}
