/** An entry holds a code and its values, and is worded for each reader. Earlier entries have only their sentence. */
export const adminLog = `
alter table admin_actions
  alter summary drop not null,
  add code text,
  add details jsonb,
  add check (num_nonnulls(summary, code) = 1);
`;
