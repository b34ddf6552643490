/** Refusals about boards and wall links. */
export const boards = {};
