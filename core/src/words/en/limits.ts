/** Refusals that keep one request or one person from crowding out the rest. */
export const limits = {};
