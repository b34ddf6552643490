export const fileStore = `select`;
