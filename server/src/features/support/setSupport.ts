import { maySupport, type Support } from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import { type CallerScope, transact } from '../../platform/scope.ts';
import { announce, recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { refuseIfArchived } from '../idea/queries.ts';
import { updateIdea } from '../idea/row.ts';
import { tell } from '../idea/tell.ts';

/** Only a person's first "Me too" tells the author and lifts the idea in the Feed. */
export function setSupport(
  scope: CallerScope,
  ideaId: string,
  mine: boolean,
): Promise<Support> {
  return transact(scope, async (tx) => {
    const idea = await lockIdea(tx, ideaId);
    const key = { orgId: tx.orgId, ideaId, userId: tx.caller.id };
    const earlier = await tx.db
      .selectFrom('supporters')
      .select('withdrawn')
      .where((row) => row.and(key))
      .executeTakeFirst();
    if (mine === (earlier?.withdrawn === false))
      return { supportCount: idea.supportCount, supportedByMe: mine };
    refuseIfArchived(idea);
    if (mine && !maySupport(tx.caller.id, idea))
      throw refusal('forbidden.support');

    await tx.db
      .insertInto('supporters')
      .values({ ...key, createdAt: tx.now.toISOString() })
      .onConflict((known) =>
        known
          .columns(['orgId', 'ideaId', 'userId'])
          .doUpdateSet({ withdrawn: !mine }),
      )
      .execute();
    const supportCount = idea.supportCount + (mine ? 1 : -1);
    if (earlier) {
      await updateIdea(tx, ideaId, { supportCount });
      announce(tx, idea, 'idea');
    } else {
      await recordActivity(tx, idea, 'idea', { supportCount });
      await tell(tx, idea, 'supported', [idea.authorId]);
    }
    return { supportCount, supportedByMe: mine };
  });
}
