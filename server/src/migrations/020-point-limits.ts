export const pointLimits = `
select;
`;
