/** A space parts thousands, since a comma and a full stop each mean decimals somewhere in Latin America. */
export const grouped = (number: number): string =>
  number
    .toLocaleString('en')
    .replaceAll(',', Math.abs(number) < 10_000 ? '' : '\u00a0');

/** "1 punto", "2 puntos". For nouns whose plural adds an s. */
export const count = (number: number, noun: string): string =>
  `${grouped(number)} ${noun}${Math.abs(number) === 1 ? '' : 's'}`;

export const wait = (minutes: number): string =>
  minutes > 90
    ? count(Math.ceil(minutes / 60), 'hora')
    : count(minutes, 'minuto');
