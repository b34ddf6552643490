export const readings = `
select;
`;
