/** What a form changed, so that saving it does not undo what changed on the server meanwhile. */
export function changedFields<Fields extends object>(
  opened: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited)
    if (JSON.stringify(edited[name]) !== JSON.stringify(opened[name]))
      changes[name] = edited[name];
  return changes;
}
