import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';

const FIRST =
  `Ana José María Luis Bo Wei Aisha Tomás Priya Kofi Olga Iván Noor Grace Jamal
  Lucía Minh Sam Rosa Darius Inés Omar Hana Raúl Tess`.split(/\s+/);
const LAST =
  `Lima Muñoz Park O'Neil Nguyen García Okafor Smith Peña Kowalski Haddad Chen
  Johnson Ruiz Patel Díaz Brown Silva Tanaka Ortiz Miller Vega Ali Novak`.split(
    /\s+/,
  );
const TEAMS = [
  'Assembly',
  'Packing',
  'Paint',
  'Shipping',
  'Welding',
  'Quality',
  'Maintenance',
];
const JOBS = ['Operator', 'Forklift driver', 'Technician'];

export interface Employee {
  employeeNumber: string;
  displayName: string;
  email: string | null;
  team: string;
  locale: 'en' | 'es';
}

const nth = (list: string[], index: number) => list[index % list.length] ?? '';

/**
 * A made-up HR export, with a title, leading zeros and a manager's address in every row. Every
 * fourth person has a mailbox, and every third reads Spanish. The first 600 names are distinct.
 */
export function hrSheet(domain: string, count = 600) {
  const people: Employee[] = [];
  const rows = [
    ['Active employees'],
    [],
    [
      'Employee No.',
      'Last Name',
      'First Name',
      'Department',
      'Job Title',
      'Work Email',
      'Manager Email',
      'Language',
    ],
  ];
  for (let index = 0; index < count; index++) {
    const [first, last] = [nth(FIRST, index), nth(LAST, index)];
    const employeeNumber = String(index + 1).padStart(5, '0');
    const email = index % 4 === 3 ? `e${employeeNumber}@${domain}` : null;
    const team = nth(TEAMS, index);
    const locale = index % 3 === 1 ? 'es' : 'en';
    people.push({
      employeeNumber,
      displayName: `${first} ${last}`,
      email,
      team,
      locale,
    });
    rows.push([
      employeeNumber,
      last,
      first,
      team,
      nth(JOBS, index),
      email ?? '',
      `boss@${domain}`,
      locale === 'es' ? 'Spanish' : 'English',
    ]);
  }
  const csv = Buffer.from(
    stringify(rows, { bom: true, record_delimiter: 'windows' }),
  );
  return { people, rows, csv };
}

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const OFFICE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Digits are stored as Excel stores them: as a number, in the format 00000. */
function cellXml(text: string, at: string): string {
  return /^\d+$/.test(text)
    ? `<c r="${at}" s="1"><v>${Number(text)}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

export function rowsXml(rows: string[][]): string {
  return rows
    .map((cells, row) => {
      const xml = cells.map((text, column) =>
        cellXml(text, `${String.fromCharCode(65 + column)}${row + 1}`),
      );
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');
}

/** An XLSX file, from each sheet's name and the XML of its rows. */
export function workbook(sheets: Record<string, string>): Buffer {
  const names = Object.keys(sheets);
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${OFFICE}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_name, at) => `<Relationship Id="s${at}" Type="${OFFICE}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  };
  for (const [at, rows] of Object.values(sheets).entries())
    parts[`xl/worksheets/sheet${at}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${rows}</sheetData></worksheet>`;
  const entries = Object.entries(parts).map(
    ([name, xml]) => [name, strToU8(xml)] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
