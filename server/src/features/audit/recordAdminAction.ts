import type { CallerWrite } from '../../platform/scope.ts';

/** `summary` is a sentence without its subject or full stop: "Retired the reward Cinema ticket". */
export async function recordAdminAction(
  { db, orgId, caller, now }: CallerWrite,
  summary: string,
): Promise<void> {
  await db
    .insertInto('admin_actions')
    .values({
      orgId,
      id: crypto.randomUUID(),
      actorId: caller.id,
      summary,
      createdAt: now.toISOString(),
    })
    .execute();
}
