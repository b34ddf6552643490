import { type CallerScope, transact } from '../../platform/scope.ts';
import { findIdeaHead } from '../idea/queries.ts';
import { markIdeaRead } from '../inbox/markRead.ts';

/** Clears the idea's "new" mark, and its entries in the inbox, for the caller. */
export function markSeen(scope: CallerScope, ideaId: string): Promise<void> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller } = tx;
    // The idea's own clock, not the server's: whatever happens to it next is later than this.
    const { lastActivityAt: seenAt } = await findIdeaHead(tx, ideaId);
    await db
      .insertInto('idea_reads')
      .values({ orgId, ideaId, userId: caller.id, seenAt })
      .onConflict((clash) =>
        clash.columns(['orgId', 'ideaId', 'userId']).doUpdateSet({ seenAt }),
      )
      .execute();
    await markIdeaRead(tx, ideaId);
  });
}
