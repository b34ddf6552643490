/** An object with these members. Any other class of it is empty, and any other method does nothing. */
export function inert<Members extends object>(
  members = {} as Members,
): Members {
  return new Proxy(members, {
    get(target, name) {
      const known = target as Record<PropertyKey, unknown>;
      // With a `then`, a promise would wait for it.
      if (name in known || typeof name === 'symbol' || name === 'then')
        return known[name];
      if (/^[A-Z]/.test(name)) return (known[name] = class {});
      return () => (name.startsWith('create') ? inert() : undefined);
    },
  });
}
