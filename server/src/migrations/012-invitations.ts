export const invitations = `
alter table users
  -- The request that invited them, until an admin changes the account.
  add "inviteRequestId" uuid,
  add "invitationRefused" boolean not null default false,
  add "invitationResentAt" timestamptz(3),
  -- The row of a withdrawn invitation stays, since ideas and tasks may name the person.
  add withdrawn boolean not null default false check (not withdrawn or "addressReleased");

alter table sign_in_codes
  -- Makes the code that may or may not have reached the person.
  add "pendingSeed" text,
  add "pendingExpiresAt" timestamptz(3),
  -- Set while the address has no account, and would join this organization by its domain.
  add "joiningOrgId" uuid;
create index on sign_in_codes ("joiningOrgId") where "joiningOrgId" is not null;

alter table access_requests
  add "hasSendersId" boolean not null default false,
  add dismissed boolean not null default false;
`;
