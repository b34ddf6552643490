import {
  CYCLE_STEPS,
  type LinkedIdea,
  linkedIdeaSchema,
  timeSchema,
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
import { ideaIdsOf, type Viewer, viewerOf } from '../idea/conditions.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';

const selectOpenIdeas = prepare(
  (_db, params: Params<Viewer & TimeKey>) => sql<
    LinkedIdea & { createdAt: string }
  >`
    select id, title, step, "teamId", "createdAt",
      (select name from teams where "orgId" = ideas."orgId" and id = ideas."teamId") as "teamName"
    from ideas
    where "orgId" = ${params.orgId} and id = any(array(${ideaIdsOf(params)}))
      and step in (${sql.join(CYCLE_STEPS.map((step) => sql.lit(step)))})
      and ("createdAt", id) < (${params.time}, ${params.id})
    order by "createdAt" desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`,
);

export function openIdeasRoutes(app: Api): void {
  app.get(
    '/admin/people/:id/ideas',
    {
      schema: {
        summary: 'The ideas under way that someone is on, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: {
          200: pageSchema(linkedIdeaSchema.extend({ createdAt: timeSchema })),
        },
      },
    },
    async ({ scope, params, query }) => {
      await requirePeople(scope, [params.id]);
      const rows = await selectOpenIdeas(scope.db, {
        ...viewerOf(scope),
        ...readTimeCursor(query.cursor),
        userId: params.id,
      });
      return toPage(rows, ({ createdAt, id }) => [createdAt, id]);
    },
  );
}
