import pg from 'pg';

const { builtins } = pg.types;

/** `2026-03-01 08:00:00.12+00` to `2026-03-01T08:00:00.120Z`. Every connection is set to UTC. */
function toIsoTime(text: string): string {
  const fraction = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction}Z`;
}

/** Makes rows arrive in the form that replies use. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, toIsoTime);
// As a Date, a calendar date would shift with the server's time zone.
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);
