import { type PointEntry, type PointsPage } from '@frontline/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/index.ts';
import {
  PAGE_SIZE,
  readTimeCursor,
  type TimeKey,
  toPage,
} from '../../platform/database/paging.ts';
import {
  type Params,
  prepare,
  type ValuesOrParams,
} from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import type { Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findPastStepLimit } from './dailyLimits.ts';

interface Owner {
  orgId: string;
  userId: string;
}

const selectBalance = prepare((db, params: Params<Owner>) =>
  db
    .selectFrom('users')
    .select('pointBalance')
    .where('orgId', '=', params.orgId)
    .where('id', '=', params.userId),
);

function selectEntries(db: Db, orgId: ValuesOrParams<Owner>['orgId']) {
  return db
    .selectFrom('point_entries as entry')
    .select([
      'id',
      'userId',
      'amount',
      'reason',
      'ideaId',
      'step',
      'redemptionId',
      'note',
      'adjustedBy',
      'createdAt',
    ])
    .select([
      sql<
        string | null
      >`(select title from ideas where "orgId" = entry."orgId" and id = entry."ideaId")`.as(
        'ideaTitle',
      ),
      sql<
        string | null
      >`(select "rewardName" from redemptions where "orgId" = entry."orgId" and id = entry."redemptionId")`.as(
        'rewardName',
      ),
    ])
    .where('orgId', '=', orgId);
}

const selectHistory = prepare((db, params: Params<Owner & TimeKey>) =>
  selectEntries(db, params.orgId)
    .where('userId', '=', params.userId)
    .where(sql<boolean>`("createdAt", id) < (${params.time}, ${params.id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

async function toEntries(
  scope: Scope,
  rows: Awaited<ReturnType<typeof selectHistory>>,
): Promise<PointEntry[]> {
  const directory = await lookUpPeople(
    scope,
    rows.map(({ adjustedBy }) => adjustedBy),
  );
  return rows.map((row) => ({
    ...row,
    adjustedBy:
      row.adjustedBy === null ? null : directory.person(row.adjustedBy),
  }));
}

export async function findEntry(
  scope: Scope,
  id: string,
): Promise<PointEntry | undefined> {
  const rows = await selectEntries(scope.db, scope.orgId)
    .where('id', '=', id)
    .execute();
  return (await toEntries(scope, rows))[0];
}

export async function listPoints(
  scope: Scope,
  userId: string,
  cursor?: string,
): Promise<PointsPage> {
  const { db, orgId } = scope;
  const params = { orgId, userId, ...readTimeCursor(cursor) };
  const [[owner], rows, pastLimit] = await Promise.all([
    selectBalance(db, params),
    selectHistory(db, params),
    findPastStepLimit(scope, null, [userId]),
  ]);
  if (!owner) throw refusal('not_found.person');
  return {
    balance: owner.pointBalance,
    pastDailyLimit: pastLimit.length > 0,
    ...toPage(await toEntries(scope, rows), ({ createdAt, id }) => [
      createdAt,
      id,
    ]),
  };
}

const selectEarnings = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('point_entries')
      .select([
        'userId',
        sql<boolean>`reason = 'verified_peer'`.as('asVerifier'),
        sql<number>`sum(amount)`.as('amount'),
      ])
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .groupBy(['userId', 'asVerifier'])
      .orderBy('asVerifier')
      .orderBy(sql`sum(amount)`, 'desc')
      .orderBy('userId'),
);

export function listEarnings(
  { db, orgId }: Scope,
  ideaId: string,
): ReturnType<typeof selectEarnings> {
  return selectEarnings(db, { orgId, ideaId });
}
