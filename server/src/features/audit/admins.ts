import type { Scope } from '../../platform/scope.ts';

export async function listAdminIds({ db, orgId }: Scope): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', active: true }))
    .execute();
  return admins.map(({ id }) => id);
}
