import type { TeamFigures } from '@frontline/core';
import { formatNumber, formatPercent } from '../../helpers/format';

export const TEAM_COLUMNS = [
  'participation',
  'ideasPerPerson',
  'medianDaysToDone',
  'stalledCount',
] as const;

export function teamFigure(
  team: TeamFigures,
  column: (typeof TEAM_COLUMNS)[number],
): string {
  const value = team[column];
  if (value === null) return '–';
  if (column === 'participation') return formatPercent(value);
  return formatNumber(Number(value.toFixed(value < 1 ? 2 : 1)));
}
