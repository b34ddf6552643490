import { DAY_MS } from '@frontline/core';

export interface Zone {
  /** `YYYY-MM-DD HH:mm:ss` */
  wallClock(time: number): string;
  /** When the day begins that is `daysLater` after this `YYYY-MM-DD`. */
  startOfDay(day: string, daysLater?: number): string;
}

/** Worked out here, since a PostgreSQL server may lack the older names that browsers still give, such as Asia/Calcutta. */
export function zoneOf(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const offsetAt = (time: number): number =>
    Date.parse(`${format.format(time).replace(' ', 'T')}Z`) - time;
  return {
    wallClock: (time) => format.format(time),
    startOfDay(day, daysLater = 0) {
      const inUtc = Date.parse(day) + daysLater * DAY_MS;
      // The offset may change between the first guess and midnight itself.
      return new Date(inUtc - offsetAt(inUtc - offsetAt(inUtc))).toISOString();
    },
  };
}
