export const help = `
select;
`;
