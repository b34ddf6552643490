/** The version of the code that made the derived data. While there is no row, it is made again at start. */
export const derivedData = `
create table derived_version (
  single boolean primary key default true check (single),
  version integer not null
);
`;
