import { expect, test } from 'vitest';
import { rowsXml, workbook } from '../../../../test/hrSheet.ts';
import { outcomes, rosterPlant } from '../../../../test/roster.ts';
import { startTestServer } from '../../../../test/server.ts';

const { send, load, preview } = await rosterPlant(await startTestServer());

const ROWS = [
  ['Employee ID', 'Name', 'Email', 'Team'],
  ['00042', 'José Muñoz', 'jose@plant.test', 'Paint'],
  ['00107', 'Ana Lima', '', 'Saw 12"'],
];
const joined = (separator: string, end = '\n') =>
  ROWS.map((cells) => cells.join(separator)).join(end);
const utf16 = Buffer.from(`\ufeff${joined('\t', '\r\n')}`, 'utf16le');
const body = (text: string) => text.slice(text.indexOf('\n'));

test.each<[string, string | Buffer]>([
  ['commas', joined(',')],
  ['semicolons and a byte-order mark', `\ufeff${joined(';', '\r\n')}`],
  ['pasted rows', joined('\t')],
  ['old line ends', joined(', ', '\r')],
  ['UTF-16', utf16],
  ['UTF-16, big end first', Buffer.from(utf16).swap16()],
  ["Excel's own CSV", Buffer.from(`sep=;\r\n${joined(';', '\r\n')}`, 'latin1')],
  [
    'a title and empty rows',
    `Staff, 2027\nTeam;All\n;;;\n${joined(';', '\n;;;\n\n')}`,
  ],
  [
    'numbers marked as text',
    joined(',').replace('00042', '="00042"').replace('00107', "'00107"),
  ],
  [
    'repeated headings',
    joined(',').replace('\n00107', `\n${ROWS[0]?.join()}\n00107`),
  ],
  [
    'Spanish headings',
    `N.º de empleado;Nombre;Correo electrónico;Equipo${body(joined(';'))}`,
  ],
  [
    'names in parts, beside other addresses',
    `Nómina,Apellidos,Nombre,Correo del jefe,Correo,Departamento
     00042,Muñoz,José,boss@plant.test,jose@plant.test,Paint
     00107,Lima,Ana,boss@plant.test,N/A,"Saw 12"""`,
  ],
  ['surnames first', joined(',').replace('José Muñoz', '"Muñoz, José"')],
  [
    'a workbook with a cover sheet and formatted numbers',
    workbook({
      Cover: rowsXml([['Confidential']]),
      Staff: rowsXml([['Staff'], [], ...ROWS]),
    }),
  ],
])('reads %s', async (_form, file) => {
  const { items } = await preview(file);
  expect(
    items.map((item) => [
      item.employeeNumber,
      item.displayName,
      item.email ?? '',
      ...item.teams,
    ]),
  ).toEqual(ROWS.slice(1));
});

test.each<[string, string | Buffer, number, string]>([
  ['nothing', '', 422, 'no people'],
  ['only headings', 'Name,Email', 422, 'no people'],
  [
    'an open quote',
    'Name,ID\nAna,1\n"Bo,2\nCy,3',
    422,
    'Line 3 has a quotation mark',
  ],
  [
    'a quote that swallows rows',
    'Name,ID\n"Ana,1\nBo,2\n"Cy",3',
    422,
    'Line 2 has a quotation mark',
  ],
  [
    'an old workbook',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    422,
    'old Excel file',
  ],
  [
    'a cut workbook',
    workbook({ A: rowsXml(ROWS) }).subarray(0, 300),
    422,
    'damaged',
  ],
  ['a web page', '<html><table>', 422, 'not a CSV or XLSX'],
  [
    'two equal columns',
    'Name,Email,E-mail\nAna,a@x.test,b@x.test',
    422,
    'More than one column',
  ],
  [
    "only a manager's address",
    'Name,Manager Email\nAna,b@x.test',
    422,
    'No column',
  ],
  ['too many bytes', Buffer.alloc(5_100_000, 'a'), 413, 'at most 5 MB'],
  ['too many rows', `ID\n${'1\n'.repeat(10_001)}`, 422, 'at most 10,000 rows'],
  [
    'too much unzipped',
    workbook({ A: ' '.repeat(51_000_000) }),
    413,
    'too much',
  ],
  [
    'a far cell',
    workbook({ A: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' }),
    413,
    'too much',
  ],
])('refuses %s, and names the cause', async (_form, file, status, words) => {
  const reply = await send(file);
  expect([reply.status, reply.body.message]).toEqual([
    status,
    expect.stringContaining(words),
  ]);
});

test('a preview shows columns that it does not know, for the admin to choose', async () => {
  const file = 'Personalnummer;Mitarbeiter\n0042;Ana Lima';
  expect(await preview(file)).toMatchObject({
    headingLine: 1,
    columns: [
      { heading: 'Personalnummer', examples: ['0042'], field: null },
      { heading: 'Mitarbeiter', examples: ['Ana Lima'], field: null },
    ],
    unmet: [{ code: 'columns_unclear' }],
    items: [],
    missing: [],
  });
  const mapping = JSON.stringify({ columns: ['employeeNumber', 'name'] });
  expect((await load(file, { mapping, preview: 'true' })).items).toMatchObject([
    { line: 2, employeeNumber: '0042', displayName: 'Ana Lima' },
  ]);
});

test('a row that cannot be read is skipped with its reason', async () => {
  const file = 'ID,Name\n1.23457E+11,Ana\n2,Lima, Bo\n3,\nTotal,4\n,Cy\n5,Di';
  expect(outcomes(await preview(file))).toEqual([
    'skipped invalid_number',
    'skipped extra_cells',
    'skipped no_name',
    'skipped invalid_name',
    'skipped no_identity',
    'created',
  ]);
});

test.each<Record<string, string>>([
  { mapping: '{' },
  { preview: 'maybe' },
  { Preview: 'true' },
])('loads nothing with the fields %j', async (fields) => {
  expect((await send(joined(','), fields)).status).toBe(400);
});
