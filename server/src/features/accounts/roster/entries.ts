import {
  emailSchema,
  employeeNumberSchema,
  foldText,
  phrase,
  teamNameBodySchema,
  type RosterPerson,
} from '@frontline/core';
import {
  cellsOf,
  nameIn,
  readLanguage,
  readName,
  readRole,
  saysLeft,
} from './cells.ts';
import type { Layout, Note } from './layout.ts';
import type { Row } from './table/table.ts';

/** What a row says. A field is null, or empty, where it says nothing. */
export interface Entry extends RosterPerson {
  line: number;
  notes: Note[];
  /** Why the row cannot be loaded, whoever has an account. */
  fault?: Note;
  hasLeft: boolean;
}

/** How a spreadsheet shows a long number, having lost its last digits. */
const ROUNDED = /^\d([.,]\d+)?e\+\d+$/i;

export const numberKey = (number: string): string => number.toLowerCase();

/** A cell may list several teams. A comma parts them only where each is a team already. */
function splitTeams(cell: string, known: Set<string>): string[] {
  if (known.has(foldText(cell))) return [cell];
  const byComma = cell.split(',');
  return byComma.every((name) => known.has(foldText(name)))
    ? byComma
    : cell.split(/[;|]/).filter((name) => name.trim());
}

function readEntry(
  { line, cells }: Row,
  { columns, statusColumns, width }: Layout,
  knownTeams: Set<string>,
): Entry {
  const faults: Note[] = cells.length > width ? [phrase('extra_cells')] : [];
  const left = statusColumns.map((index) => cells[index] ?? '').find(saysLeft);
  if (left) faults.push(phrase('has_left', { text: left }));
  const notes: Note[] = [];
  /** Reads a cell, and says so in `said` if it holds something that cannot be read. */
  function take<Value>(
    text: string | undefined,
    read: (text: string) => Value | null | undefined,
    said: Note[],
    why: (text: string) => Note,
  ): Value | null {
    if (!text) return null;
    const value = read(text) ?? null;
    if (value === null) said.push(why(text));
    return value;
  }

  const employeeNumber = take(
    cellsOf(cells, columns, 'employeeNumber')[0],
    // Some exports write every number with decimals.
    (text) =>
      employeeNumberSchema.safeParse(text.replace(/^(\d+)\.0$/, '$1')).data,
    faults,
    (text) =>
      phrase(
        ROUNDED.test(text) ? 'invalid_number.rounded' : 'invalid_number.cell',
        { text },
      ),
  );
  const email = take(
    cellsOf(cells, columns, 'email')[0],
    (text) => emailSchema.safeParse(text.replace(/^mailto:/i, '')).data,
    employeeNumber ? notes : faults,
    (text) => phrase('invalid_address', { text }),
  );
  if (!employeeNumber && !email) faults.push(phrase('no_identity'));
  const displayName = take(nameIn(cells, columns), readName, faults, (text) =>
    phrase('invalid_name.cell', { text }),
  );
  const teams = cellsOf(cells, columns, 'team')
    .flatMap((cell) => splitTeams(cell, knownTeams))
    .flatMap(
      (team) =>
        take(
          team,
          (name) => teamNameBodySchema.safeParse({ name }).data?.name,
          notes,
          (text) => phrase('invalid_team', { text }),
        ) ?? [],
    );
  const role = take(
    cellsOf(cells, columns, 'role')[0],
    readRole,
    notes,
    (text) => phrase('unknown_role', { text }),
  );
  const locale = take(
    cellsOf(cells, columns, 'locale')[0],
    readLanguage,
    notes,
    (text) => phrase('unknown_language', { text }),
  );
  const person = { displayName, employeeNumber, email, teams, role, locale };
  return { ...person, line, notes, fault: faults[0], hasLeft: Boolean(left) };
}

/** Rows that agree are one person, in the teams of them all. Rows that disagree are all skipped. */
function settleRepeats([first, ...rest]: Entry[]): void {
  if (!first) return;
  const other = rest.find(
    ({ displayName, email }) =>
      foldText(displayName ?? '') !== foldText(first.displayName ?? '') ||
      email !== first.email,
  );
  const clash = first.employeeNumber ? 'duplicate.number' : 'duplicate.address';
  if (other) first.fault = phrase(clash, { line: other.line });
  for (const entry of rest) {
    entry.fault = phrase(other ? clash : 'duplicate.same', {
      line: first.line,
    });
    if (!other) first.teams.push(...entry.teams);
  }
}

/** An address in the rows of several people is their supervisor's, or a desk's, and signs in none of them. */
function settleSharedAddress(text: string, entries: Entry[]): void {
  const numbered = entries.filter(({ employeeNumber }) => employeeNumber);
  for (const entry of entries) {
    if (!entry.employeeNumber && numbered[0])
      entry.fault = phrase('shared_address', { text });
    else if (numbered.length > 1) {
      entry.email = null;
      entry.notes.push(phrase('shared_address', { text }));
    }
  }
}

/** Reads each row, and settles what the rows say against each other. */
export function readEntries(layout: Layout, teamNames: string[]): Entry[] {
  const known = new Set(teamNames.map(foldText));
  const entries = layout.rows.map((row) => readEntry(row, layout, known));
  const sound = () => entries.filter(({ fault }) => !fault);
  const byPerson = Map.groupBy(sound(), ({ employeeNumber, email }) =>
    employeeNumber ? numberKey(employeeNumber) : email,
  );
  for (const rows of byPerson.values()) settleRepeats(rows);
  for (const [email, rows] of Map.groupBy(sound(), (entry) => entry.email))
    if (email) settleSharedAddress(email, rows);
  return entries;
}
