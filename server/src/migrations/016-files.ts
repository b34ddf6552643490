export const files = `
select;
`;
