export const access = {};

export const accessLog = {};
