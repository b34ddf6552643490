export const boards = `
select;
`;
