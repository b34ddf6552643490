import type { YourTurn } from '@frontline/core';
import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { type Viewer, viewerOf } from '../idea/conditions.ts';
import { countUnread } from '../inbox/queries.ts';
import { listChecksOwed } from '../peerReview/queries.ts';
import { listDueTasks } from '../tasks/queries.ts';
import { countVotesOwed } from './feed.ts';

const READY_IDEAS_SHOWN = 3;

const selectReadyIdeas = prepare((db, params: Params<Viewer>) =>
  db
    .selectFrom('idea_people')
    .innerJoin('ideas', (join) =>
      join
        .onRef('ideas.orgId', '=', 'idea_people.orgId')
        .onRef('ideas.id', '=', 'ideaId'),
    )
    .select(['id', 'title', 'step'])
    .where('idea_people.orgId', '=', params.orgId)
    .where('userId', '=', params.userId)
    .where('readyToAdvance', '=', true)
    .orderBy('lastActivityAt', 'desc')
    .limit(sql.lit(READY_IDEAS_SHOWN)),
);

export async function getYourTurn(scope: CallerScope): Promise<YourTurn> {
  const [votesOwed, unreadCount, checksOwed, tasks, readyIdeas] =
    await Promise.all([
      countVotesOwed(scope),
      countUnread(scope),
      listChecksOwed(scope),
      listDueTasks(scope),
      selectReadyIdeas(scope.db, viewerOf(scope)),
    ]);
  return { votesOwed, unreadCount, checksOwed, ...tasks, readyIdeas };
}
