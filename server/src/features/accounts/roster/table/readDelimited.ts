import { ROSTER_LIMITS } from '@frontline/core';
import { CsvError, parse } from 'csv-parse/sync';
import { refusal } from '../../../../platform/http/errors.ts';
import { countHeadings, ROWS_SEARCHED } from './headings.ts';
import { toRow, type Row } from './table.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const LINE_BREAK = /\r\n?|\n/;
const SAMPLE_LENGTH = 50_000;
/** A spreadsheet writes out its empty rows too, and each costs as much to read. */
const MAX_LINES = 10 * ROSTER_LIMITS.rows;

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // As in 12" saw.
  relax_quotes: true,
  ltrim: true,
};

/** Line by line, so that a stray quotation mark spoils only its own. */
function sample(text: string, delimiter: string): Row[] {
  return text
    .slice(0, SAMPLE_LENGTH)
    .split(LINE_BREAK)
    .filter((line) => line.trim())
    .slice(0, ROWS_SEARCHED)
    .flatMap((line) => {
      const options = { ...OPTIONS, delimiter, skip_records_with_error: true };
      return toRow(0, parse(line, options)[0] ?? []) ?? [];
    });
}

/** The one that brings out the most known headings, or else that splits the most rows. */
export function findDelimiter(text: string): {
  delimiter: string;
  headings: number;
} {
  return DELIMITERS.map((delimiter) => {
    const rows = sample(text, delimiter);
    return {
      delimiter,
      headings: Math.max(0, ...rows.map(countHeadings)),
      split: rows.filter(({ cells }) => cells.length > 1).length,
    };
  }).reduce((best, next) =>
    (next.headings - best.headings || next.split - best.split) > 0
      ? next
      : best,
  );
}

/** Reads CSV, or rows that were copied from a spreadsheet. */
export function readDelimited(text: string, delimiter: string): Row[] {
  if (text.split(LINE_BREAK, MAX_LINES + 1).length > MAX_LINES)
    throw refusal('too_many_rows', { limit: ROSTER_LIMITS.rows });
  const rows: Row[] = [];
  let line = 1;
  let width = Infinity;

  function take(cells: string[]): null {
    // A quotation mark that is closed only by another row's has swallowed the rows between.
    const holdsRows = (cell: string) =>
      LINE_BREAK.test(cell) && cell.split(delimiter).length >= width;
    if (cells.some(holdsRows))
      throw refusal('unreadable_table.quote', { line });
    const row = toRow(line, cells);
    if (row && row.cells.length > ROSTER_LIMITS.columns)
      throw refusal('too_many_columns', { limit: ROSTER_LIMITS.columns });
    if (row && rows.push(row) > ROSTER_LIMITS.rows + ROWS_SEARCHED)
      throw refusal('too_many_rows', { limit: ROSTER_LIMITS.rows });
    if (cells.length > 1) width = cells.length;
    line += cells.join().split(LINE_BREAK).length;
    return null;
  }

  try {
    parse(text, { ...OPTIONS, delimiter, on_record: take });
  } catch (error) {
    throw error instanceof CsvError
      ? refusal('unreadable_table.quote', { line })
      : error;
  }
  return rows;
}
