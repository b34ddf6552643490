import { SETUP_STEPS, setupSchema } from '@frontline/core';
import { sql } from 'kysely';
import type { Api } from '../../platform/http/api.ts';

/** An author and the two who confirm. */
const PEOPLE_NEEDED = 3;

export function setupRoutes(app: Api): void {
  app.get(
    '/admin/setup',
    {
      schema: {
        summary: 'What a new organization has left to set up',
        response: { 200: setupSchema },
      },
    },
    async ({ scope: { db, orgId } }) => {
      const { rows } = await sql<Record<string, boolean>>`select
        exists (select from teams where "orgId" = ${orgId} and not "isGeneral")
          -- A small plant that already works in its one team needs no others.
          or exists (select from step_counts where "orgId" = ${orgId} and step = 'done' and count > 0) as teams,
        exists (select from users where "orgId" = ${orgId} and active offset ${PEOPLE_NEEDED - 1}) as people,
        exists (select from rewards where "orgId" = ${orgId}) as rewards`.execute(
        db,
      );
      return { stepsLeft: SETUP_STEPS.filter((step) => !rows[0]?.[step]) };
    },
  );
}
