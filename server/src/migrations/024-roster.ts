export const roster = `
alter table users
  alter email drop not null,
  add "invitationUnsent" boolean not null default false,
  add "nameBeforeEdit" text,
  add constraint address_or_number check (email is not null or "employeeNumber" is not null or withdrawn),
  add constraint admin_has_address check (email is not null or role <> 'admin');
`;
