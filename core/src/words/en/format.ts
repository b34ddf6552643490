export const grouped = (number: number): string => number.toLocaleString('en');

export const plural = (count: number, noun: string): string =>
  count === 1 ? noun : `${noun}s`;
