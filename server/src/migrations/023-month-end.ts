export const monthEnd = `
alter table users add "employeeNumber" text, add locale text;
create unique index on users ("orgId", lower("employeeNumber"));

alter table rewards add "cashValue" numeric(12, 2) check ("cashValue" >= 0);
alter table redemptions add "cashValue" numeric(12, 2);

alter table admin_actions add "actorName" text;
update admin_actions set "actorName" = "displayName" from users
where users."orgId" = admin_actions."orgId" and users.id = "actorId";
alter table admin_actions alter "actorName" set not null;
`;
