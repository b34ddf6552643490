import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { findIdea } from '../idea/queries.ts';

/** Any slip will do, since a follow-up that was written offline may arrive after a later check. */
export async function requireSlip(
  scope: CallerScope,
  ideaId: string,
): Promise<void> {
  await findIdea(scope, ideaId);
  await scope.db
    .selectFrom('checks')
    .select('id')
    .where((eb) => eb.and({ orgId: scope.orgId, ideaId, outcome: 'slipped' }))
    .limit(1)
    .executeTakeFirstOrThrow(() => refusal('not_slipped'));
}
