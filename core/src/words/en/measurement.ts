interface Reading {
  what: string;
  after: number;
  unit: string;
}

interface Change extends Reading {
  before: number;
  percent: number | null;
}

const withUnit = ({ after, unit }: Reading): string =>
  `${after} ${unit}`.trim();

export const measurement = {
  'measurement.unchanged': (reading: Reading) =>
    `${reading.what} stayed at ${withUnit(reading)}.`,
  'measurement.changed': (change: Change) => {
    const { what, before, after, percent } = change;
    const share =
      percent === null ? '' : ` (${percent > 0 ? '+' : ''}${percent}%)`;
    return `${what} ${after > before ? 'rose' : 'fell'} from ${before} to ${withUnit(change)}${share}.`;
  },
};
