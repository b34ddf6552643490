export const signInCards = `
select;
`;
