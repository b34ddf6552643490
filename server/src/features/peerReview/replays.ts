import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import { lockIdea } from '../idea/lock.ts';
import type { IdeaRow } from '../idea/queries.ts';

const ID_TAKEN = {
  questions: 'id_taken.question',
  concerns: 'id_taken.concern',
  checks: 'id_taken.check',
} as const;

/** Locks the idea for a new row with this id. Gives nothing if the same request has stored the row before. */
export async function lockIdeaUnlessReplayed(
  tx: CallerWrite,
  table: keyof typeof ID_TAKEN,
  { id, ideaId }: { id: string; ideaId: string },
): Promise<IdeaRow | undefined> {
  await lockKey(tx, id);
  const idea = await lockIdea(tx, ideaId);
  const earlier = await tx.db
    .selectFrom(table)
    .select(['authorId', 'ideaId'])
    .where('orgId', '=', tx.orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!earlier) return idea;
  if (earlier.authorId !== tx.caller.id || earlier.ideaId !== ideaId)
    throw refusal(ID_TAKEN[table]);
  return undefined;
}
