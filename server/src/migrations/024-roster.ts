export const roster = `
select;
`;
