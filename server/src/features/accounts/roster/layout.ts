import {
  phrase,
  ROSTER_LIMITS,
  type Phrase,
  type Roster,
  type RosterMapping,
} from '@frontline/core';
import type { RefusalKey } from '@frontline/core/catalog';
import { refusal } from '../../../platform/http/errors.ts';
import { cellsOf, readRole } from './cells.ts';
import {
  columnsOf,
  countHeadings,
  findHeadings,
  headsStatus,
  ROWS_SEARCHED,
  type Columns,
} from './table/headings.ts';
import type { Row, Sheet } from './table/table.ts';
import type { Table } from './table/tableWorker.ts';

export type Note = Phrase<RefusalKey>;

export interface Layout {
  /** The rows of people. */
  rows: Row[];
  columns: Columns;
  statusColumns: number[];
  /** How many columns have headings. */
  width: number;
  shown: Pick<
    Roster,
    'sheet' | 'sheets' | 'headingLine' | 'firstLine' | 'columns'
  >;
  unmet: Note[];
  notes: Note[];
}

const EXAMPLES = 3;
const MAX_SHOWN_LENGTH = 80;

const clip = (text: string) => text.slice(0, MAX_SHOWN_LENGTH);
const widthOf = (rows: Row[]) =>
  Math.max(0, ...rows.map(({ cells }) => cells.length));

/** The first sheet whose headings say who is who, or else the first. */
function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet {
  const sheet =
    name === undefined
      ? (sheets.find(({ rows }) =>
          identifies(columnsOf(findHeadings(rows)?.cells ?? [])),
        ) ?? sheets[0])
      : sheets.find((candidate) => candidate.name === name);
  if (sheet) return sheet;
  throw name === undefined
    ? refusal('unreadable_table.empty')
    : refusal('unreadable_table.sheet', { name: clip(name) });
}

function identifies(columns: Columns): boolean {
  return columns.includes('employeeNumber') || columns.includes('email');
}

/** Where no heading is known, the table starts below any title, which fills one cell. */
function findFirstRow(rows: Row[]): Row | undefined {
  return (
    rows
      .slice(0, ROWS_SEARCHED)
      .find(
        ({ cells }) =>
          cells.filter(Boolean).length > 1 || cells.join().includes('@'),
      ) ?? rows[0]
  );
}

/** A person's row has a number or an address. */
const couldBeHeadings = ({ cells }: Row) => !/[\d@]/.test(cells.join());

function suggestColumns(
  headings: string[],
  rows: Row[],
): { columns: Columns; notes: Note[] } {
  const columns = columnsOf(headings);
  if (headings.length === 0) {
    const withAddresses = new Set(
      rows.flatMap(({ cells }) =>
        cells.flatMap((cell, index) => (cell.includes('@') ? index : [])),
      ),
    );
    if (withAddresses.size === 1)
      for (const index of withAddresses) columns[index] = 'email';
  }
  // Among job titles, an "Administrator" is no admin of this app.
  const roles = rows.flatMap(({ cells }) => cellsOf(cells, columns, 'role'));
  if (2 * roles.filter(readRole).length >= roles.length)
    return { columns, notes: [] };
  const text = headings[columns.indexOf('role')] ?? '';
  return {
    columns: columns.map((field) => (field === 'role' ? null : field)),
    notes: [phrase('job_titles', { text })],
  };
}

export function checkColumns(columns: Columns): Note[] {
  const twice = columns.flatMap((field, index) =>
    field &&
    field !== 'lastName' &&
    field !== 'team' &&
    columns.indexOf(field) < index
      ? field
      : [],
  );
  return [
    ...(identifies(columns) ? [] : [phrase('columns_unclear.identity')]),
    ...[...new Set(twice)].map((field) =>
      phrase('columns_unclear.twice', { field }),
    ),
  ];
}

/** Finds the sheet, the headings and the columns, wherever the admin has not chosen them. */
export function layOut(table: Table, mapping: RosterMapping): Layout {
  const sheet = chooseSheet(table.sheets, mapping.sheet);
  const first = findHeadings(sheet.rows) ?? findFirstRow(sheet.rows);
  if (!first) throw refusal('unreadable_table.empty');
  const hasHeadings = countHeadings(first) > 0 || couldBeHeadings(first);
  const { headingLine = hasHeadings ? first.line : 0 } = mapping;
  const headings =
    sheet.rows.find(({ line }) => line === headingLine)?.cells ?? [];
  // A report repeats its headings on each page.
  const rows = sheet.rows.filter(
    ({ line, cells }) =>
      line > (headingLine || first.line - 1) &&
      cells.join() !== headings.join(),
  );
  if (rows.length === 0) throw refusal('unreadable_table.empty');
  if (rows.length > ROSTER_LIMITS.rows)
    throw refusal('too_many_rows', { limit: ROSTER_LIMITS.rows });
  const width = Math.max(headings.length, widthOf(rows));
  if (width > ROSTER_LIMITS.columns)
    throw refusal('too_many_columns', { limit: ROSTER_LIMITS.columns });

  const chosen = mapping.columns
    ? { columns: mapping.columns, notes: [] }
    : suggestColumns(headings, rows);
  const columns = Array.from(
    { length: width },
    (_none, index) => chosen.columns[index] ?? null,
  );
  const filled = (index: number) =>
    rows.flatMap(({ cells }) => cells[index] || []);
  // A column without a heading counts if most rows have it. In a few rows, it is a cell that slid.
  const usualWidth = rows
    .map(({ cells }) => cells.length)
    .sort((a, b) => a - b)[(rows.length - 1) >> 1];
  return {
    rows,
    columns,
    statusColumns: headings.flatMap((heading, index) =>
      headsStatus(heading) ? index : [],
    ),
    width:
      sheet.name === null && headings.length > 0
        ? Math.max(
            headings.length,
            rows.length > 1 ? (usualWidth ?? 0) : 0,
            columns.findLastIndex(Boolean) + 1,
          )
        : width,
    shown: {
      sheet: sheet.name,
      sheets: table.sheets.flatMap(({ name }) => name ?? []),
      headingLine,
      firstLine: first.line,
      columns: columns.map((field, index) => ({
        field,
        heading: clip(headings[index] ?? ''),
        examples: [...new Set(filled(index))].slice(0, EXAMPLES).map(clip),
      })),
    },
    unmet: checkColumns(columns),
    notes: [
      ...(table.isEncodingAssumed ? [phrase('encoding_assumed')] : []),
      ...chosen.notes,
    ],
  };
}
