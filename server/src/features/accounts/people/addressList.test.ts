import { emailSchema } from '@frontline/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HttpError } from '../../../platform/http/errors.ts';
import { readAddressList } from './addressList.ts';

const entriesOf = (text: string) => [...readAddressList(text)];
const read = (text: string) =>
  entriesOf(text)
    .filter(({ kind }) => kind === 'address')
    .map(({ text: email, name }) => [email, name]);

test.each([
  ',',
  ', ',
  ';',
  '; ',
  ' ',
  '\t',
  '\n',
  '\r\n',
  '\r',
  ' | ',
  ' and ',
  '\u00a0',
])('reads addresses separated by %j', (separator) => {
  expect(
    read(`Ana@Acme.test${separator}o'neil+l2@acme.test${separator}`),
  ).toEqual([
    ['ana@acme.test', null],
    ["o'neil+l2@acme.test", null],
  ]);
});

test.each([
  'Ana Lima <ana@acme.test>, José Ruiz <jose@acme.test>',
  'To: "Lima, Ana" <ana@acme.test>; "Ruiz, José" <jose@acme.test>',
  'Lima, Ana <ana@acme.test>; Ruiz, José <jose@acme.test>',
  "'Ana Lima' <ana@acme.test>; José Ruiz [mailto:jose@acme.test]",
  'Ana Lima (ana@acme.test), José Ruiz (Nights) <jose@acme.test>.',
  'ana@acme.test;Ana Lima;Packing\njose@acme.test;José Ruiz;Paint',
  '1041,Ana Lima,ana@acme.test\n1042,José Ruiz,jose@acme.test',
  '- Ana Lima: ana@acme.test\n- José Ruiz - \u200bjose@acme.test',
  '\ufeff"Name","E-mail"\r\n"Lima, Ana","ana@acme.test"\r\n,\r\n"Ruiz, José","jose@acme.test"',
  'Notes\tName\tEmail\n"Nights\nonly"\t"Ana\nLima"\tana@acme.test\n6" pipes\tJosé Ruiz\tjose@acme.test',
  'Staff list\nTeam;Last name;First name;Email address;Manager email\nPacking;Lima;Ana;ana@acme.test;boss@acme.test\nPaint;Ruiz;José;jose@acme.test;boss@acme.test',
])('finds the names in %j', (text) => {
  expect(read(text)).toEqual([
    ['ana@acme.test', 'Ana Lima'],
    ['jose@acme.test', 'José Ruiz'],
  ]);
});

test.each([
  [
    'Name,Employee Email,Manager Email\nAna Lima,u1@acme.test,boss@acme.test',
    'Ana Lima',
  ],
  [
    'Name\tEmail\tWork Email\nAna Lima\tana@home.test\tu1@acme.test',
    'Ana Lima',
  ],
  ['Name\tStation\tEmail\nAna Lima\t12" saw\tu1@acme.test', 'Ana Lima'],
  ['van der Berg, Bo <u1@acme.test>', 'Bo van der Berg'],
  ['Night Shift\tu1@acme.test', null],
  ['Night Shift: u1@acme.test', null],
  ['Packing, Ana Lima <u1@acme.test>', 'Ana Lima'],
  ['Lima, Ana M. <u1@acme.test>', 'Ana M. Lima'],
  ['Packing\tAna Lima <u1@acme.test>', 'Ana Lima'],
  ['u1@acme.test\tPacking\tAna Lima', null],
  ['Packing\tAna Lima\tu1@acme.test', null],
  ['u1@acme.test, Forklift driver', null],
  ['u1@acme.test Forklift Driver', null],
  ['Forklift driver\tu1@acme.test', null],
])('invites one person from %j, as %j', (text, name) => {
  expect(read(text)).toEqual([['u1@acme.test', name]]);
});

test.each([
  'Ana Lima,u1@acme.test,boss@acme.test',
  'u1@acme.test\tboss@acme.test\nu2@acme.test\tchief@acme.test',
  'u1@acme.test,boss@acme.test\nu2@acme.test,boss@acme.test',
  'Name,Manager Email\nAna Lima,boss@acme.test',
  'Email,E-mail\nu1@acme.test,boss@acme.test',
])('refuses %j, where an address may be someone else’s', (text) => {
  expect(() => read(text)).toThrow(
    expect.objectContaining({ code: 'columns_unclear' }),
  );
});

test('reports what it cannot read by line, and repairs nothing', () => {
  const entries = entriesOf(
    'Name\n\nana@acme\njo..se@acme.test\nbo@@acme.test\nbo at acme.test',
  );
  expect(entries.map(({ line, text, kind }) => [line, text, kind])).toEqual([
    [1, 'Name', 'no_address'],
    [3, 'ana@acme', 'invalid'],
    [4, 'jo..se@acme.test', 'invalid'],
    [5, 'bo@@acme.test', 'invalid'],
    [6, 'bo at acme.test', 'no_address'],
  ]);
});

test.each(['ana lima@acme.test', 'Ana. lima@acme.test', 'ana @acme.test'])(
  'takes %j for a slip, not for another address',
  (text) => {
    expect(entriesOf(text)).toMatchObject([{ text, kind: 'invalid' }]);
  },
);

function unlessRefused(text: string) {
  try {
    return entriesOf(text);
  } catch (error) {
    if (error instanceof HttpError) return [];
    throw error;
  }
}

const PIECES = [
  ...' \t\n\r,;|"\'()<>[]@.:-‹\u0301\u0316\u200b\0',
  'ana',
  'Lima',
  'and',
  'mailto:',
  'E-mail',
  'Name',
  'bo@acme.test',
];

test('whatever is pasted, it gives only valid addresses that stand in the text, in order', () => {
  const pasted = fc.array(fc.constantFrom(...PIECES), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(pasted, (pieces) => {
      const text = pieces.join('');
      const entries = unlessRefused(text);
      const lines = entries.map(({ line }) => line);
      expect(lines).toEqual(lines.toSorted((a, b) => a - b));
      const plain = text.replaceAll('\u200b', '').toLowerCase().normalize();
      for (const { kind, text: email, name } of entries) {
        expect(name ?? 'None').toMatch(/^[^\0@<>\n]{1,80}$/u);
        if (kind !== 'address') continue;
        expect(emailSchema.parse(email)).toBe(email);
        expect(plain).toContain(email);
      }
    }),
    { seed: 12, numRuns: 1000 },
  );
});

// Work in the square of these lengths would outlast the test's time limit.
test.each(['‹ ', '< ', '"', '(', ',"a', 'a,', '\u0301\u0316', '.'])(
  'reads a long run of %j, and the address behind it',
  (piece) => {
    const run = piece.repeat(280_000 / piece.length);
    expect(read(`${run}\nana@acme.test`)).toEqual([['ana@acme.test', null]]);
    expect(entriesOf(`${run} ana@acme.test`)).toHaveLength(1);
  },
);
