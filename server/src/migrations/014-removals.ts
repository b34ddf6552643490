export const removals = `select`;
