// Makes requests from the JSON schemas of the OpenAPI document: one good, and many that are each wrong in one place.

type Schema = Record<string, any>;

/** JSON that JSON.stringify cannot write. */
const RAW_JSON: Record<string, string> = {
  $overflow: '1e999',
  $deep: '['.repeat(20_000) + ']'.repeat(20_000),
};

const asCursor = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

/** Normalising marks in this order, or backtracking over these, takes time in their length squared. */
const COSTLY_TEXTS = [400, 20_000].flatMap((count) => [
  `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`,
  '‹ '.repeat(count),
]);

export const BAD_TEXTS = [
  ...COSTLY_TEXTS,
  ...[
    '',
    ' ',
    'a\0b',
    'a\ud800b',
    '\udc00',
    '%_\\\'"; --',
    ':* & !(',
    '__proto__',
    'x'.repeat(12_000),
    '👍'.repeat(100),
  ],
  ...['-1', '1e400', '99999999999999999999', NO_SUCH_ID],
  ...[
    '0000-01-01',
    '2026-02-30',
    '0000-01-01T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
  ],
];

const BAD_VALUES = [
  ...BAD_TEXTS,
  ...[null, true, -1, 0, 0.001, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...[[], [null], {}, { toString: 1 }],
  ...Object.keys(RAW_JSON),
];

export const BAD_CURSORS = [
  null,
  [],
  [1e308, NO_SUCH_ID],
  [2 ** 40],
  2 ** 40,
  ['a\0b', NO_SUCH_ID],
  ['a\ud800b', NO_SUCH_ID],
  ['0000-01-01T00:00:00.000Z', NO_SUCH_ID],
  ['2026-01-01T00:00:00.000Z', 'x'],
].map(asCursor);

export const BAD_BODIES = [
  '',
  '{',
  '{"__proto__":{"role":"admin"}}',
  `"${'x'.repeat(2 ** 21)}"`,
];

export function toJson(value: unknown): string {
  return JSON.stringify(value).replaceAll(
    /"(\$overflow|\$deep)"/g,
    (_, name) => RAW_JSON[name],
  );
}

/** A value that the schema allows. `known` supplies real ids and the like, by field name. */
export function goodValue(
  schema: Schema,
  known: Record<string, unknown>,
  name = '',
): any {
  if (name in known) return known[name];
  const choice = schema.anyOf ?? schema.oneOf;
  if (choice) return goodValue(choice[0], known, name);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries<Schema>(schema.properties ?? {})
          // A repeated id would make every later create a harmless replay.
          .filter(([key]) => key !== 'id' || schema.required?.includes(key))
          .map(([key, child]) => [key, goodValue(child, known, key)]),
      );
    case 'array':
      return [goodValue(schema.items ?? {}, known, name.replace(/s$/, ''))];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      return (
        { uuid: NO_SUCH_ID, date: '2026-03-01' }[schema.format as string] ??
        'Some text'
      );
  }
}

/** Each way to spoil a value in one place: at the top, or in any field or item at any depth. */
export function* spoilers(
  good: unknown,
  where = 'body',
): Generator<[where: string, spoil: (value: any) => unknown]> {
  for (const bad of BAD_VALUES)
    yield [`${where} = ${JSON.stringify(bad).slice(0, 30)}`, () => bad];
  if (Array.isArray(good))
    yield [`${where} repeated`, (value) => [...value, ...value]];
  if (typeof good !== 'object' || good === null) return;
  for (const [key, child] of Object.entries(good)) {
    for (const [inner, spoil] of spoilers(child, `${where}.${key}`)) {
      yield [
        inner,
        (value) =>
          Object.assign(structuredClone(value), { [key]: spoil(value[key]) }),
      ];
    }
  }
}
