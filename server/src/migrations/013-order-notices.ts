export const orderNotices = `select`;
