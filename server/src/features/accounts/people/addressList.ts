import { refusal, refuseUnmet } from '../../../platform/http/errors.ts';
import { cellsOf, nameIn, readName } from '../roster/cells.ts';
import { checkColumns } from '../roster/layout.ts';
import { columnsOf, type Columns } from '../roster/table/headings.ts';
import { findDelimiter, readDelimited } from '../roster/table/readDelimited.ts';
import { withoutInvisible, type Row } from '../roster/table/table.ts';
import { readFreeLine, type ListEntry } from './freeLines.ts';

const noAddress = (line: number, text: string): ListEntry => ({
  line,
  text: text.trim(),
  kind: 'no_address',
  name: null,
});

/** Several addresses in a line are a list, unless the line is a table's row, where one may be a supervisor's. */
function* readLines(lines: [number, string][]): Generator<ListEntry> {
  const later = new Set<string>();
  let hasTabbedRow = false;
  for (const [line, text] of lines) {
    if (!/[^\s,;|"]/.test(text)) continue;
    const isTabbed = text.includes('\t');
    const inLine = new Set<string>();
    let hasLooseWords = false;
    for (const entry of readFreeLine(line, text)) {
      hasLooseWords ||= Boolean(entry.hasLooseWords);
      const isRow =
        hasLooseWords || (isTabbed && hasTabbedRow) || later.has(entry.text);
      if (inLine.size > 0 && isRow)
        throw refusal('columns_unclear.addresses', { line });
      inLine.add(entry.text);
      yield entry;
    }
    if (inLine.size === 0) yield noAddress(line, text);
    for (const address of [...inLine].slice(1)) later.add(address);
    hasTabbedRow ||= isTabbed && inLine.size > 1;
  }
}

/** The columns that a row heads, if one of them is the address. */
function readHeadings({ cells }: Row): Columns | undefined {
  if (cells.some((cell) => cell.includes('@'))) return undefined;
  const columns = columnsOf(cells);
  if (!columns.includes('email')) return undefined;
  refuseUnmet(checkColumns(columns.filter((field) => field === 'email')));
  return columns;
}

/** Under headings, other columns are ignored. */
function* readRows(rows: Row[], delimiter: string): Generator<ListEntry> {
  let columns: Columns | undefined;
  for (const row of rows) {
    const { line, cells } = row;
    const text = cells.join(delimiter);
    columns = readHeadings(row) ?? columns;
    if (!columns || (cells.length === 1 && columns[0] !== 'email')) {
      yield* readLines([[line, text]]);
      continue;
    }
    const name = readName(nameIn(cells, columns));
    const [cell = ''] = cellsOf(cells, columns, 'email');
    const [entry, second] = readFreeLine(line, cell);
    if (second) throw refusal('columns_unclear.addresses', { line });
    yield entry
      ? { ...entry, name: name ?? entry.name }
      : noAddress(line, text);
  }
}

/**
 * Reads one address, or a list pasted from a spreadsheet or a mail program. It takes time in
 * proportion to the text, and refuses a table in which it cannot tell whose an address is.
 */
export function* readAddressList(pasted: string): Generator<ListEntry> {
  const text = withoutInvisible(pasted);
  const { delimiter, headings } = findDelimiter(text);
  const rows = headings > 0 ? readDelimited(text, delimiter) : [];
  const head = rows.find(readHeadings);
  if (head && head.cells.length > 1) return yield* readRows(rows, delimiter);

  const lines = text.split(/\r\n?|\n/);
  // Headings that name no address of the person's own, such as "Name, Manager Email".
  const unclear = rows.find(
    ({ cells }) =>
      cells.length > 1 &&
      !cells.join().includes('@') &&
      cells.some((cell) => /mail|correo/i.test(cell)),
  );
  if (unclear) throw refusal('columns_unclear.heading', { line: unclear.line });
  yield* readLines(lines.map((line, index) => [index + 1, line]));
}
