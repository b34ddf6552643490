import {
  foldText,
  personNameSchema,
  type Language,
  type Role,
} from '@frontline/core';
import type { Columns } from './table/headings.ts';

const ROLES: Record<Role, RegExp> = {
  member: /^(member|employee|user|miembro|emplead[oa]|usuari[oa])$/,
  manager: /^(manager|gerente|supervisora?)$/,
  admin: /^(admin|administrator|administradora?)$/,
};

const LANGUAGE_NAMES: Record<Language, RegExp> = {
  en: /^(en|eng|english|ingles)([ _(-]|$)/,
  es: /^(es|spa|esp|spanish|espanol|castellano)([ _(-]|$)/,
};

/** What people and spreadsheets put in a cell that has nothing. */
const NOTHING =
  /^([-–—?.]+|#?n\/a|n\/d|none|null|no (e-?mail|tiene|aplica)|sin correo|ninguno|#(ref|value)!)$/i;
const NAME_SUFFIX = /^ ?(jr|sr|ii|iii|iv)\.?$/i;
/** Longer text is wrong in any field, and is only quoted. */
const MAX_CELL_LENGTH = 300;

function keyMatching<Key extends string>(
  patterns: Record<Key, RegExp>,
  text: string,
): Key | null {
  const folded = foldText(text);
  const keys = Object.keys(patterns) as Key[];
  return keys.find((key) => patterns[key].test(folded)) ?? null;
}

const LEFT =
  /^(terminated|termed|inactive|resigned|retired|separated|deceased|left|leaver|former|deactivated|baja|inactiv[oa]|desactivad[oa])$/;

/** Whether a status says that the person no longer works here. */
export const saysLeft = (status: string): boolean =>
  LEFT.test(foldText(status));

export const readRole = (text: string): Role | null => keyMatching(ROLES, text);

export const readLanguage = (text: string): Language | null =>
  keyMatching(LANGUAGE_NAMES, text);

/** "Paint", "PAINT" and "Paint." are one team. */
export const teamKey = (name: string): string =>
  foldText(name).replace(/\.$/, '');

/** The cells of a field's columns that hold something. */
export function cellsOf(
  cells: string[],
  columns: Columns,
  field: Columns[number],
): string[] {
  return cells
    .filter((_cell, index) => columns[index] === field)
    .map((cell) =>
      // The two ways of telling a spreadsheet that 0042 is text.
      cell.slice(0, MAX_CELL_LENGTH).replace(/^="(.*)"$|^'(?=\d)/, '$1'),
    )
    .filter((cell) => cell && !NOTHING.test(cell));
}

/** Directories and mail programs write "Lima, Ana". */
export function spokenName(text: string): string {
  const [last = '', first, ...more] = text.split(',');
  return first === undefined || more.length > 0 || NAME_SUFFIX.test(first)
    ? text
    : `${first.trim()} ${last.trim()}`.trim();
}

/** From the columns of first and last names, or else from that of the whole name. */
export function nameIn(cells: string[], columns: Columns): string {
  const [whole] = cellsOf(cells, columns, 'name');
  const first = cellsOf(cells, columns, 'firstName');
  const last = cellsOf(cells, columns, 'lastName');
  return whole && (first.length === 0 || last.length === 0)
    ? spokenName(whole)
    : [...first, ...last].join(' ');
}

export function readName(text: string): string | null {
  const name = personNameSchema.safeParse(text).data;
  return name && /\p{L}/u.test(name) && !/[@\ufffd\p{Cc}]/u.test(name)
    ? name
    : null;
}
