/** What this adds to an idea. */
export const supportShape = {};
