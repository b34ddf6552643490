import {
  CYCLE_STEPS,
  ideaCardSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from '@frontline/core';
import { sql } from 'kysely';
import {
  PAGE_SIZE,
  readTimeCursor,
  type TimeKey,
  toPage,
} from '../../platform/database/paging.ts';
import type { Api } from '../../platform/http/api.ts';
import { requirePeople } from '../directory/requirePeople.ts';
import { ideaIdsOf } from '../idea/conditions.ts';
import { prepareCardList } from './cardLists.ts';

const listOpenIdeas = prepareCardList<TimeKey & { personId: string }>(
  (params) => sql`
    select * from ideas
    where "orgId" = ${params.orgId} and id = any(array(${ideaIdsOf({ orgId: params.orgId, teamIds: params.teamIds, userId: params.personId })}))
      and step in (${sql.join(CYCLE_STEPS.map((step) => sql.lit(step)))})
      and ("lastActivityAt", id) < (${params.time}, ${params.id})
    order by "lastActivityAt" desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`,
);

export function openIdeasRoutes(app: Api): void {
  app.get(
    '/admin/people/:id/ideas',
    {
      schema: {
        summary: 'The ideas under way that someone is on',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageSchema(ideaCardSchema) },
      },
    },
    async ({ scope, params, query }) => {
      await requirePeople(scope, [params.id]);
      const cards = await listOpenIdeas(scope, {
        ...readTimeCursor(query.cursor),
        personId: params.id,
      });
      return toPage(cards, ({ lastActivityAt, id }) => [lastActivityAt, id]);
    },
  );
}
