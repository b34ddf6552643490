export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export function fieldNames<Fields extends object>(
  fields: Fields,
): (keyof Fields & string)[] {
  return Object.keys(fields) as (keyof Fields & string)[];
}

export function pickFields<Fields extends object>(
  fields: Fields,
  names: (keyof Fields)[],
): Partial<Fields> {
  const picked: Partial<Fields> = {};
  for (const name of names) picked[name] = fields[name];
  return picked;
}
