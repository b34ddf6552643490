export const evidence = `
select;
`;
