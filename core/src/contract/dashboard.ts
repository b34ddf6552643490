import * as z from 'zod';
import { STEPS } from '../rules/cycle.ts';
import { says } from '../words/issues.ts';
import { idSchema, timeSchema, timeZoneSchema } from './common.ts';

export const DASHBOARD_PERIODS = [30, 90, 365] as const;

/** GET /dashboard. An empty `teamId` means every team. */
export const dashboardQuerySchema = z.object({
  teamId: z.union([idSchema, z.literal('')]).optional(),
  days: z.coerce
    .number<number>()
    .pipe(z.literal(DASHBOARD_PERIODS, says('input.unknownPeriod')))
    .default(30),
  /** Whose days the trend is cut by. Left out, it is UTC. */
  timeZone: timeZoneSchema.optional(),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

export const dashboardSchema = z.object({
  /** Today's state, whatever the period. */
  ideasByStep: z.record(z.enum(STEPS).exclude(['draft']), z.int()),
  completedCount: z.int(),
  averageMorale: z.number().nullable(),
  averageCustomer: z.number().nullable(),
  totalSavings: z.number(),
  totalHours: z.number(),
  /** Done ideas that gave no savings or no hours, each counted as 0. */
  missingFiguresCount: z.int(),
  /** The part of `totalSavings` whose ideas held at their latest check. */
  heldSavings: z.number(),
  /** How many of the done ideas held and slipped. The rest have not been checked. */
  heldCount: z.int(),
  slippedCount: z.int(),
  /** A ratio: 3 is 300%. Null where no hours were invested or hours cost nothing. */
  roi: z.number().nullable(),
  currency: z.string(),
  hourlyCost: z.number(),
  /** Consecutive spans that cover the period, oldest first. */
  trend: z.array(
    z.object({
      from: timeSchema,
      to: timeSchema,
      completedCount: z.int(),
      savings: z.number(),
    }),
  ),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/** An item of GET /dashboard/teams, which takes the dashboard's `days` and `teamId`, and lists teams by name. */
export const teamFiguresSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Its active members today. */
  peopleCount: z.int(),
  /** The share of them who voted, or are on an idea that was submitted or changed step, in the period. Null for an empty team. */
  participation: z.number().nullable(),
  /** The team's ideas submitted in the period, for each member. */
  ideasPerPerson: z.number().nullable(),
  /** From submitted to done, for those done in the period. */
  medianDaysToDone: z.number().nullable(),
  /** Today, whatever the period. */
  stalledCount: z.int(),
});
export type TeamFigures = z.infer<typeof teamFiguresSchema>;
