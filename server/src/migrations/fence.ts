/** Shows the tenant role only the rows of its connection's organization. */
export function fence(...tables: string[]): string {
  return tables
    .map(
      (table) => `
        alter table ${table} enable row level security;
        create policy own_organization on ${table} using ("orgId" = current_org());
        grant select, insert, update, delete on ${table} to frontline_tenant;`,
    )
    .join('');
}
