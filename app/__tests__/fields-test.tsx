import { render, screen } from '@testing-library/react-native';
import { AmountField } from '../src/components/AmountField';
import {
  amountText,
  formatCalendarDate,
  formatRelativeTime,
  fromCalendarDate,
  readAmount,
  toCalendarDate,
} from '../src/helpers/format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',' }],
}));
// The set-up has read the device already.
jest.mock('../src/i18n/device', () => {
  let device;
  jest.isolateModules(() => {
    device = jest.requireActual('../src/i18n/device');
  });
  return device;
});

test.each([
  ['1234,50', /Read as 1\.234,50\s€/],
  ['1234.50', /Read as 1\.234,50\s€/],
  ['1.234', /Read as 1\.234\s€/],
  ['lots', /"lots" is not a number/],
])('a German phone shows how it read %s', async (typed, shown) => {
  await render(<AmountField label="Savings" currency="EUR" value={typed} />);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test.each([0, 1.234, 1234.5, 1e-7, 1e11, null])(
  'a saved %p is read back unchanged',
  (value) => {
    expect(readAmount(amountText(value))).toEqual({ ok: true, value });
  },
);

test('a calendar date keeps its day', () => {
  expect(formatCalendarDate('2026-03-01')).toBe('1. März 2026');
  expect(toCalendarDate(fromCalendarDate('2026-03-01'))).toBe('2026-03-01');
  expect(toCalendarDate(new Date(2026, 2, 1, 23, 59))).toBe('2026-03-01');
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
])('%i minutes back reads "%s"', (minutes, words) => {
  const time = '2026-03-01T12:00:00.000Z';
  expect(formatRelativeTime(time, Date.parse(time) + minutes * 60_000)).toBe(
    words,
  );
});
