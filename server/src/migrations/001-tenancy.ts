export const tenancy = `
-- Roles belong to the cluster: another database, or its administrator, may have made this one.
do $$ begin
  if not exists (select from pg_roles where rolname = 'frontline_tenant') then
    create role frontline_tenant nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$ begin
  set local role frontline_tenant;
  reset role;
exception when insufficient_privilege then
  grant frontline_tenant to current_user;
end $$;

grant usage on schema public to frontline_tenant;

create function current_org() returns uuid language sql stable parallel safe
  return nullif(current_setting('frontline.org_id', true), '')::uuid;

-- In the database, so that every instance signs alike.
create table server_secrets (name text primary key, value text not null);
`;
