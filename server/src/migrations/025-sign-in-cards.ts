import { fence } from './fence.ts';

export const signInCards = `
create table shared_devices (
  "orgId" uuid not null,
  id uuid not null,
  name text not null,
  "tokenHash" text not null unique,
  "enrolledBy" uuid not null,
  "createdAt" timestamptz(3) not null,
  "lastUsedAt" timestamptz(3),
  "revokedAt" timestamptz(3),
  primary key ("orgId", id),
  foreign key ("orgId", "enrolledBy") references users
);

create table sign_in_cards (
  "orgId" uuid not null,
  "userId" uuid not null,
  kind text not null check (kind in ('printed', 'shown')),
  "codeHash" text not null unique,
  "maxRole" text not null,
  "expiresAt" timestamptz(3) not null,
  "attemptHash" text,
  "sessionHash" text,
  primary key ("orgId", "userId", kind),
  foreign key ("orgId", "userId") references users
);

create table pins (
  "orgId" uuid not null,
  "userId" uuid not null,
  hash text not null,
  "setOnOwnDevice" boolean not null,
  primary key ("orgId", "userId"),
  foreign key ("orgId", "userId") references users
);

create table pin_tries (
  "orgId" uuid not null references organizations,
  subject text not null,
  "failedAt" jsonb not null default '[]',
  "updatedAt" timestamptz(3) not null,
  primary key ("orgId", subject)
);

alter table sessions
  add "maxRole" text not null default 'admin',
  add "sharedDeviceId" uuid,
  add foreign key ("orgId", "sharedDeviceId") references shared_devices;
create index on sessions ("orgId", "sharedDeviceId") where "sharedDeviceId" is not null;

alter table users add "provedEmail" text;
update users set "provedEmail" = email where "firstSignedInAt" is not null;

alter table passkeys add "maxRole" text not null default 'admin';

-- Whoever read the earlier mailbox may be someone else, and may have made any of these.
create function forget_credentials() returns trigger language plpgsql as $$ begin
  delete from passkeys where "orgId" = new."orgId" and "userId" = new.id;
  delete from pins where "orgId" = new."orgId" and "userId" = new.id;
  delete from sign_in_cards where "orgId" = new."orgId" and "userId" = new.id;
  return null;
end $$;
create trigger address_replaced after update of email on users for each row
  when (old."provedEmail" = old.email and new.email is distinct from old.email) execute function forget_credentials();

${fence('shared_devices', 'sign_in_cards', 'pins', 'pin_tries')}
`;
