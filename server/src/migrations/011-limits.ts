export const limits = `
alter table ideas add "toldTeamIds" uuid[] not null default '{}';
-- Until now a team was told as soon as a submitted idea named it.
update ideas set "toldTeamIds" = array(
  select distinct (place ->> 'teamId')::uuid from jsonb_array_elements(places) place where place ->> 'teamId' is not null)
where places <> '[]' and step <> 'draft';

create index ideas_drafts on ideas ("orgId", "authorId") where step = 'draft';
create index media_of_uploader on media ("orgId", "uploadedBy", "createdAt");
`;
