import type { ExportKind, ExportQuery, Measurement } from '@frontline/core';
import type { ExportColumn } from '@frontline/core/catalog';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../../platform/scope.ts';
import { type Zone, zoneOf } from '../../platform/timeZones.ts';

/** A measurement stands for the sentence that is made from it. */
export type Cell = string | number | Measurement | null;
type Fragment = RawBuilder<unknown>;

/** One export. Its fragments call the table's row `item`. */
export interface Listing {
  table: 'redemptions' | 'ideas' | 'users';
  condition: Fragment;
  order: Fragment;
  zone: Zone;
  /** Those whose name ends in `At` are times. */
  columns: Partial<Record<ExportColumn, Fragment>>;
}

const BATCH = 500;

const own = (column: string): Fragment => sql.ref(`item.${column}`);

const ofPerson = (idColumn: string, column: string): Fragment =>
  sql`(select ${sql.ref(column)} from users where "orgId" = item."orgId" and id = ${own(idColumn)})`;

const CURRENCY = sql`(select currency from organizations where id = item."orgId")`;

export function listingOf(
  kind: ExportKind,
  { from, to, timeZone }: ExportQuery,
): Listing {
  const zone = zoneOf(timeZone);
  const start = from ? zone.startOfDay(from) : '-infinity';
  const end = to ? zone.startOfDay(to, 1) : 'infinity';
  const inRange = (time: Fragment) =>
    sql`(${time} >= ${start} and ${time} < ${end})`;
  const points = (condition: Fragment) =>
    sql`(select coalesce(sum(amount), 0) from point_entries
      where "orgId" = item."orgId" and "userId" = item.id and ${inRange(sql`"createdAt"`)} and ${condition})`;
  // By the day it was settled, so that payroll meets each fulfilled order in exactly one month.
  const orderTime = sql`coalesce(item."settledAt", item."createdAt")`;

  const listings: Record<ExportKind, Omit<Listing, 'zone'>> = {
    orders: {
      table: 'redemptions',
      condition: inRange(orderTime),
      order: orderTime,
      columns: {
        orderedAt: own('createdAt'),
        settledAt: own('settledAt'),
        status: own('status'),
        employeeNumber: ofPerson('userId', 'employeeNumber'),
        name: ofPerson('userId', 'displayName'),
        email: ofPerson('userId', 'email'),
        reward: own('rewardName'),
        cost: own('cost'),
        // Payroll sums this column, so it has only what was handed over. A reward may have got its value after the order.
        cashValue: sql`case when item.status = 'fulfilled' then
          coalesce(item."cashValue", (select "cashValue" from rewards where "orgId" = item."orgId" and id = item."rewardId")) end`,
        currency: CURRENCY,
        settledBy: ofPerson('settledBy', 'displayName'),
        id: own('id'),
      },
    },
    ideas: {
      table: 'ideas',
      condition: sql`step <> 'draft' and (${inRange(own('submittedAt'))} or ${inRange(own('completedAt'))})`,
      order: own('submittedAt'),
      columns: {
        title: own('title'),
        step: own('step'),
        team: sql`(select name from teams where "orgId" = item."orgId" and id = item."teamId")`,
        author: ofPerson('authorId', 'displayName'),
        employeeNumber: ofPerson('authorId', 'employeeNumber'),
        collaborators: sql`(select string_agg("displayName", ', ' order by "searchName") from users where "orgId" = item."orgId" and id = any(item."collaboratorIds"))`,
        submittedAt: own('submittedAt'),
        completedAt: own('completedAt'),
        problem: own('relateText'),
        trial: own('experimentText'),
        result: sql`case when "resultIsGenerated" then measurement else to_jsonb("verifyResult") end`,
        savings: own('savingsEstimate'),
        currency: CURRENCY,
        hours: own('hoursInvested'),
        morale: own('moraleImpact'),
        customers: own('customerImpact'),
        hold: own('holdOutcome'),
        id: own('id'),
      },
    },
    people: {
      table: 'users',
      condition: sql`not withdrawn`,
      order: own('searchName'),
      columns: {
        employeeNumber: own('employeeNumber'),
        name: own('displayName'),
        email: own('email'),
        role: own('role'),
        teams: sql`(select string_agg(name, ', ' order by name) from team_members join teams on teams."orgId" = item."orgId" and teams.id = "teamId"
          where team_members."orgId" = item."orgId" and "userId" = item.id)`,
        state: sql`case when not active then 'deactivated' when "firstSignedInAt" is null then 'invited' else 'active' end`,
        ideas: sql`(select count(*) from ideas where "orgId" = item."orgId" and "authorId" = item.id and ${inRange(sql`"submittedAt"`)}
          and id = any(array(select "ideaId" from idea_people where "orgId" = item."orgId" and "userId" = item.id)))`,
        earned: points(sql`"ideaId" is not null`),
        adjusted: points(sql`reason = 'adjustment'`),
        spent: sql`-${points(sql`"redemptionId" is not null`)}`,
        balance: own('pointBalance'),
        id: own('id'),
      },
    },
  };
  return { ...listings[kind], zone };
}

export async function listIds(
  { db, orgId }: Scope,
  { table, condition, order }: Listing,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} item where "orgId" = ${orgId} and ${condition} order by ${order}, id`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

/** In batches, so that a slow download holds neither a connection nor the whole table. */
export async function* readRows(
  { db, orgId }: Scope,
  { table, columns, zone }: Listing,
  ids: string[],
): AsyncGenerator<Cell[]> {
  const selected = Object.entries(columns).map(([name, value]) =>
    value.as(name),
  );
  for (let start = 0; start < ids.length; start += BATCH) {
    const { rows } = await sql<Record<string, Cell>>`
      select ${sql.join(selected)}
      from unnest(${ids.slice(start, start + BATCH)}::uuid[]) with ordinality wanted(item_id, place),
        lateral (select * from ${sql.table(table)} where "orgId" = ${orgId} and id = item_id offset 0) item
      order by place`.execute(db);
    yield* rows.map((row) =>
      Object.entries(row).map(([name, cell]) =>
        name.endsWith('At') && typeof cell === 'string'
          ? zone.wallClock(Date.parse(cell))
          : cell,
      ),
    );
  }
}
