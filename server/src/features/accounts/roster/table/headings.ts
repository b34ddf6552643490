import { foldText, type RosterField } from '@frontline/core';
import type { Row } from './table.ts';

export type Columns = (RosterField | null)[];

const STAFF = '(employee|emp|ee|staff|worker|associate|personnel|payroll)';
const OF_STAFF = '( del?)? (empleado|empleada|trabajador|colaborador|nomina)';
const NUMBER = '(number|num|no|nr|n|id|code|#)';
const NUMERO = '(numero|num|nro|n ?o|n|id|codigo|clave|#)';
const MAIL = '(e ?mail|mail|correo)( ?(add?ress?e?|electronico|id))?';
const AT_WORK = '(work|business|company|corporate|office)';

/** Whole headings, so that "Manager email" is none of them. Of several columns, the earlier pattern wins. */
const PATTERNS: Record<RosterField, string[]> = {
  employeeNumber: [
    `${STAFF} ?${NUMBER}|${NUMERO}${OF_STAFF}`,
    `(badge|clock|file)( ?${NUMBER})?|legajo|nomina|ficha|matricula|${NUMERO}( de)? (gafete|ficha)`,
    'id|number|numero',
  ],
  email: [
    `${AT_WORK} ?${MAIL}|${MAIL}( del?| de la)? (${AT_WORK}|trabajo|empresa|laboral|corporativo)`,
    `(${STAFF}|primary|user)( s)? ?${MAIL}|${MAIL}${OF_STAFF}`,
    `(direccion de )?${MAIL}`,
  ],
  name: [
    `(full|display|legal|${STAFF}( full)?) ?name|nombre (completo|y apellidos?)|nombre${OF_STAFF}|apellidos y nombres?`,
    'name|nombres?( s)?',
  ],
  firstName: [
    `((legal|${STAFF}) )?(first|given) ?names?|forename|first|nombre de pila|primer nombre`,
  ],
  lastName: [
    `((legal|${STAFF}) )?((last|family) ?name|surname)|last|apellidos?( s| paterno| materno| 1| 2)?|(primer|segundo) apellido`,
  ],
  team: [
    'teams?( name)?|equipos?',
    '(home )?(department|dept)( name)?|departamento|depto',
    'crew|area|section|cuadrilla|seccion',
  ],
  role: ['(app|user|access) role', 'role|rol'],
  locale: ['(preferred )?language|lang|locale|idioma( preferido)?|lengua'],
};

const MATCHERS = Object.entries(PATTERNS).flatMap(([field, patterns]) =>
  patterns.map((pattern, rank) => ({
    field: field as RosterField,
    rank,
    pattern: new RegExp(`^(${pattern})$`),
  })),
);

const MAX_HEADING_LENGTH = 60;
/** Titles and notes above the headings are fewer than this. */
export const ROWS_SEARCHED = 50;

function matchOf(cell: string) {
  if (cell.length > MAX_HEADING_LENGTH || cell.includes('@')) return undefined;
  const words = foldText(cell).match(/[\p{L}\d]+|#/gu) ?? [];
  return MATCHERS.find(({ pattern }) => pattern.test(words.join(' ')));
}

/** Two columns with an equal claim both get the field, for the caller to refuse. */
export function columnsOf(headings: string[]): Columns {
  const matches = headings.map(matchOf);
  const columns = matches.map((match) =>
    match &&
    !matches.some(
      (other) => other?.field === match.field && other.rank < match.rank,
    )
      ? match.field
      : null,
  );
  if (!columns.includes('lastName')) return columns;
  // Beside "Apellidos", "Nombre" is the first name.
  return columns.map((field, index) => {
    if (field !== 'name' || matches[index]?.rank === 0) return field;
    return columns.includes('firstName') ? null : 'firstName';
  });
}

const STATUS = new RegExp(
  `^((${STAFF}|employment|position) )?status$|^(estatus|estado|situacion)(${OF_STAFF}| laboral)?$|^(account|cuenta)$`,
);

/** HR's lists often keep those who have left, and mark them in such a column. */
export const headsStatus = (cell: string): boolean =>
  STATUS.test(foldText(cell));

/** How many known headings a row has. A row with an address is a person's, and so is `0042, Ana, Crew`. */
export function countHeadings({ cells }: Row): number {
  if (cells.some((cell) => cell.includes('@'))) return 0;
  const count = cells.filter(matchOf).length;
  return count === 1 && cells.some((cell) => /^\d+$/.test(cell)) ? 0 : count;
}

/** The first of the rows with the most known headings, if there is one. */
export function findHeadings(rows: Row[]): Row | undefined {
  const counts = rows.slice(0, ROWS_SEARCHED).map(countHeadings);
  const most = Math.max(0, ...counts);
  return most > 0 ? rows[counts.indexOf(most)] : undefined;
}
