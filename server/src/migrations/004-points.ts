import { fence } from './fence.ts';

export const points = `
create table point_rules (
  "orgId" uuid not null references organizations,
  reason text not null check (reason in ('step_advanced', 'verified_peer', 'completed')),
  amount integer not null check (amount >= 0),
  primary key ("orgId", reason)
);

create table rewards (
  "orgId" uuid not null references organizations,
  id uuid not null,
  name text not null,
  description text not null,
  cost integer not null check (cost > 0),
  kind text not null check (kind in ('gift_card', 'benefit')),
  stock integer check (stock >= 0),
  active boolean not null,
  primary key ("orgId", id)
);

create table redemptions (
  "orgId" uuid not null,
  id uuid not null,
  "userId" uuid not null,
  "rewardId" uuid not null,
  "rewardName" text not null,
  cost integer not null,
  status text not null check (status in ('pending', 'fulfilled', 'refused')),
  note text,
  "createdAt" timestamptz(3) not null,
  "settledAt" timestamptz(3),
  "settledBy" uuid,
  primary key ("orgId", id),
  foreign key ("orgId", "userId") references users,
  foreign key ("orgId", "settledBy") references users,
  foreign key ("orgId", "rewardId") references rewards
);
create index on redemptions ("orgId", "userId", "createdAt", id);
create index on redemptions ("orgId", "createdAt", id);
create index on redemptions ("orgId", status, "createdAt", id);

create table point_entries (
  "orgId" uuid not null,
  id uuid not null,
  "userId" uuid not null,
  amount integer not null,
  reason text not null,
  "ideaId" uuid,
  step text,
  ordinal smallint,
  "redemptionId" uuid,
  "createdAt" timestamptz(3) not null,
  primary key ("orgId", id),
  foreign key ("orgId", "userId") references users,
  foreign key ("orgId", "ideaId") references ideas,
  foreign key ("orgId", "redemptionId") references redemptions,
  check (case
    when reason in ('step_advanced', 'completed', 'verified_peer')
      then amount > 0 and num_nulls("ideaId", step, ordinal) = 0 and (reason <> 'verified_peer' or ordinal between 0 and 2)
    when reason = 'redemption' then amount < 0 and "redemptionId" is not null
    when reason = 'refund' then amount > 0 and "redemptionId" is not null
    else false end)
);
create index on point_entries ("orgId", "userId", "createdAt", id);
create index on point_entries ("orgId", "ideaId");
-- Every payout has a share 0, so a second payout for a step collides whoever it is for.
create unique index step_pays_once on point_entries ("orgId", "ideaId", reason, step, ordinal)
  where reason in ('step_advanced', 'completed');
create unique index three_votes_pay on point_entries ("orgId", "ideaId", "userId", ordinal) where reason = 'verified_peer';
create unique index order_moves_once on point_entries ("orgId", "redemptionId", reason) where "redemptionId" is not null;

create function apply_point_entry() returns trigger language plpgsql as $$ begin
  update users set "pointBalance" = "pointBalance" + new.amount where "orgId" = new."orgId" and id = new."userId";
  return null;
end $$;
create trigger apply_entry after insert on point_entries for each row execute function apply_point_entry();

create function refuse_change() returns trigger language plpgsql as $$ begin
  raise exception '%', tg_argv[0];
end $$;
create trigger append_only before update or delete on point_entries
  for each statement execute function refuse_change('The points ledger is append-only');
create trigger balance_follows_ledger before update of "pointBalance" on users
  for each row when (pg_trigger_depth() = 0) execute function refuse_change('A balance changes only through the ledger');

${fence('point_rules', 'rewards', 'redemptions', 'point_entries')}
`;
