const texts = new WeakMap<object, string>();

function hasFrozenItems(
  data: object,
): data is { items: object[]; nextCursor: unknown } {
  const first: unknown =
    'items' in data && 'nextCursor' in data && Array.isArray(data.items)
      ? data.items[0]
      : undefined;
  return typeof first === 'object' && Object.isFrozen(first);
}

function write(data: object): string {
  if (!hasFrozenItems(data)) return JSON.stringify(data);
  const { items, ...rest } = data;
  return `{"items":[${items.map(serialise).join()}],${JSON.stringify(rest).slice(1)}`;
}

/** JSON. A frozen reply, or a frozen item of a page, is one that is kept and sent again, so it is written once. */
export function serialise(data: object): string {
  const known = texts.get(data);
  if (known) return known;
  const text = write(data);
  if (Object.isFrozen(data)) texts.set(data, text);
  return text;
}
