/** Which version of the code made each organization's derived data. Without a row, it is made again at start. */
export const derivedData = `
create table derived_versions (
  "orgId" uuid primary key references organizations,
  version integer not null
);
`;
