export const peerReview = `
select;
`;
