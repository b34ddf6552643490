export const roster = {};

export const rosterLog = {};
