import { fence } from './fence.ts';

export const files = `
alter table media
  alter position type double precision using floor(extract(epoch from "createdAt") * 1000),
  add "smallKey" text,
  add "needsSmall" boolean not null default false,
  add "frameRate" double precision,
  add "mimeType" text;
update media set "needsSmall" = true where kind = 'video';
create index on media ("orgId", "parentId") where "parentId" is not null;
create index on media ("orgId") where "needsSmall";

create table uploads (
  "orgId" uuid not null,
  id uuid not null,
  "userId" uuid not null,
  "ideaId" uuid not null,
  metadata jsonb not null,
  "sizeBytes" integer not null,
  "receivedBytes" integer not null default 0 check ("receivedBytes" <= "sizeBytes"),
  "partCount" integer not null default 0,
  "isFinished" boolean not null default false,
  refusal jsonb,
  "lockedBy" uuid,
  "lockedUntil" timestamptz(3),
  "isLockWanted" boolean not null default false,
  "touchedAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "ideaId") references ideas on delete cascade,
  foreign key ("orgId", "userId") references users
);
create index on uploads ("orgId", "userId");
create index on uploads ("orgId", "ideaId");

create table upload_parts (
  "orgId" uuid not null,
  "uploadId" uuid not null,
  "offset" integer not null,
  key text not null,
  primary key ("orgId", "uploadId", "offset"),
  foreign key ("orgId", "uploadId") references uploads on delete cascade
);

${fence('uploads', 'upload_parts')}
`;
