import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount } from './amount.ts';

test.each([
  ['1234,50', 1234.5],
  ['1234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['1 234,5', 1234.5],
  ["€ 1'234", 1234],
  ['1,234,567', 1234567],
  ['12,34,567.5', 1234567.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['１２', 12],
  ['١٬٢٣٤٫٥', 1234.5],
  ['१२.५', 12.5],
  ['-3', -3],
  ['1.200 kr', 1200],
  ['kr. 1.200,50', 1200.5],
  ['kr 1.200,-', 1200],
  ['USD 500', 500],
  ['USD 1,200', 1200],
  ['12,000円', 12000],
  ['500 eur', 500],
  ['$500 MXN', 500],
  ['R$ 1.200,00', 1200],
  ['12000円', 12000],
  ['$.50', 0.5],
  ['Q1,200.50', 1200.5],
  ['Q.500', 500],
  ['L 500', 500],
  ['₡5000', 5000],
  ['S/. 500', 500],
  ['B/. 20', 20],
  ['500 quetzales', 500],
  ['-$4', -4],
  ['+5', 5],
  [' ', null],
])('%s reads the same on any phone', (typed, value) => {
  expect([parseAmount(typed, '.'), parseAmount(typed, ',')]).toEqual([
    { ok: true, value },
    { ok: true, value },
  ]);
});

test("the phone's own separator decides what 1,234 means", () => {
  expect([parseAmount('1,234', '.'), parseAmount('1,234', ',')]).toMatchObject([
    { value: 1234 },
    { value: 1.234 },
  ]);
});

test.each([
  ['1,200 kr', 1200],
  ['1.250 ft', 1.25],
  ['$1.250', 1.25],
])('%s on a phone with a decimal point is %d', (typed, value) => {
  expect(parseAmount(typed, '.')).toEqual({ ok: true, value });
});

test.each([
  'ten',
  '1,2,3',
  '1.234,567.890',
  '1e3',
  '-',
  '5k',
  '5 L',
  '10³',
  '1½',
  '5 mil',
  '$',
  '+-5',
  '5$5',
  '12 50',
  "5'10",
])('%s is refused by name', (typed) => {
  expect(parseAmount(typed, '.')).toEqual({
    ok: false,
    message: expect.stringContaining(`"${typed}"`),
  });
});

test('an amount reads back as its locale writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'pl'),
      (cents, locale) => {
        const separator = (0.5).toLocaleString(locale).charAt(1);
        expect(
          parseAmount((cents / 100).toLocaleString(locale), separator),
        ).toEqual({ ok: true, value: cents / 100 });
      },
    ),
    { seed: 1 },
  );
});

test('any text gives a finite number, nothing, or a short message', () => {
  const pieces = fc.constantFrom(
    ...'0019.,-−٫٬٣ €e+\u0301',
    '000',
    '9'.repeat(400),
  );
  fc.assert(
    fc.property(
      fc.string({ unit: pieces }),
      fc.constantFrom('.', ','),
      (typed, separator) => {
        const parsed = parseAmount(typed, separator);
        if (parsed.ok) expect(Number.isFinite(parsed.value ?? 0)).toBe(true);
        else expect(parsed.message.length).toBeLessThan(200);
      },
    ),
    { seed: 2027, numRuns: 2000 },
  );
});
