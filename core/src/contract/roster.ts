import * as z from 'zod';
import { boundedList } from './boundedList.ts';
import { idSchema, unmetSchema } from './common.ts';
import { localeSchema, roleSchema } from './people.ts';

export const ROSTER_LIMITS = {
  bytes: 5_000_000,
  unzippedBytes: 50_000_000,
  rows: 10_000,
  columns: 200,
  newTeams: 500,
} as const;

export const rosterFieldSchema = z.enum([
  'name',
  'firstName',
  'lastName',
  'employeeNumber',
  'email',
  'team',
  'role',
  'locale',
]);
export type RosterField = z.infer<typeof rosterFieldSchema>;

const lineSchema = z.int().min(0);

/** Which column is which. What is left out is found from the headings. */
export const rosterMappingSchema = z
  .strictObject({
    /** From the left. Null ignores a column. Only `lastName` and `team` may be there twice. */
    columns: boundedList(
      z.array(rosterFieldSchema.nullable()),
      ROSTER_LIMITS.columns,
    ),
    /** The row of headings, from 1. It is 0 for a table without one. */
    headingLine: lineSchema,
    /** The name of a workbook's sheet. */
    sheet: z.string(),
  })
  .partial();
export type RosterMapping = z.infer<typeof rosterMappingSchema>;

/** What a roster says of a person, or what their account has. */
const rosterPersonSchema = z.object({
  displayName: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  email: z.string().nullable(),
  teams: z.array(z.string()),
  role: roleSchema.nullable(),
  locale: localeSchema.nullable(),
});
export type RosterPerson = z.infer<typeof rosterPersonSchema>;

/** A row, with the person as they are after it. A skipped row has what could be read of it. */
export const rosterItemSchema = rosterPersonSchema.extend({
  line: z.int(),
  outcome: z.enum(['created', 'updated', 'unchanged', 'skipped']),
  /** Null for a skipped row, and in a preview for someone new. */
  userId: idSchema.nullable(),
  /** The earlier value of each field that changes. */
  before: rosterPersonSchema.partial(),
  /** Why the row was skipped, or which of its cells were not used. */
  notes: z.array(unmetSchema),
});
export type RosterItem = z.infer<typeof rosterItemSchema>;

/** POST /admin/roster */
export const rosterSchema = z.object({
  /** The sheet that was read, among a workbook's sheets that are not empty. */
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  headingLine: lineSchema,
  /** The table's first row, headings or not. */
  firstLine: lineSchema,
  columns: z.array(
    z.object({
      heading: z.string(),
      examples: z.array(z.string()),
      field: rosterFieldSchema.nullable(),
    }),
  ),
  /** Why these columns cannot be loaded. Only a preview has any, and then it has no items. */
  unmet: z.array(unmetSchema),
  /** What to check about the file as a whole. */
  notes: z.array(unmetSchema),
  items: z.array(rosterItemSchema),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  newTeams: z.array(z.string()),
  /** Active people whom no row names, apart from the caller, by name and at most 10,000. They stay as they are. */
  missing: z.array(
    z.object({
      id: idSchema,
      displayName: z.string(),
      employeeNumber: z.string().nullable(),
      email: z.string().nullable(),
      role: roleSchema,
    }),
  ),
});
export type Roster = z.infer<typeof rosterSchema>;

/** POST /admin/roster/deactivations */
export const deactivationsBodySchema = z.object({
  userIds: boundedList(z.array(idSchema), ROSTER_LIMITS.rows),
});
export type DeactivationsBody = z.infer<typeof deactivationsBodySchema>;

/** How many people an action reached, or would reach. */
export const peopleCountSchema = z.object({ count: z.int() });
export type PeopleCount = z.infer<typeof peopleCountSchema>;
