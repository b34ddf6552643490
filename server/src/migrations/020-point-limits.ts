/** An earlier order is taken to have come out of its reward's stock if the reward has one now. */
export const pointLimits = `
alter table organizations
  add "paidIdeasPerDay" integer not null default 10,
  add "paidVotesPerDay" integer not null default 30;

alter table point_entries
  add note text,
  add "adjustedBy" uuid,
  add foreign key ("orgId", "adjustedBy") references users,
  drop constraint point_entries_check,
  add check (case
    when reason in ('step_advanced', 'completed', 'verified_peer')
      then amount > 0 and num_nulls("ideaId", step, ordinal) = 0 and (reason <> 'verified_peer' or ordinal between 0 and 2)
    when reason = 'redemption' then amount < 0 and "redemptionId" is not null
    when reason = 'refund' then amount > 0 and "redemptionId" is not null
    when reason = 'adjustment' then amount <> 0 and num_nulls(note, "adjustedBy") = 0
    else false end);

alter table redemptions add "tookStock" boolean not null default false;
update redemptions set "tookStock" = true from rewards
where rewards."orgId" = redemptions."orgId" and rewards.id = "rewardId" and stock is not null;
`;
