export const invitations = `select`;
