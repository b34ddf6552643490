/** Refusals about readings. */
export const readings = {};
