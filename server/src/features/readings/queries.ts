import {
  type Clip,
  type Idea,
  isOnIdea,
  mayLogReadings,
  type Phase,
  type Reading,
  type ReadingsPage,
  type readingsShape,
  type Series,
  seriesOf,
  summarizeReadings,
} from '@frontline/core';
import { type Selectable, sql } from 'kysely';
import { readTimeCursor, toPage } from '../../platform/database/paging.ts';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Tables } from '../../platform/database/tables/index.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { type Directory, lookUpPeople } from '../directory/people.ts';
import { findIdea, type IdeaRow } from '../idea/queries.ts';

/** A run chart needs more than a list's usual page. */
const READINGS_PER_PAGE = 100;

export type ReadingRow = Selectable<Tables['readings']> & {
  hasVideo: boolean;
};

const selectOfIdea = prepare(
  (db, params: Params<{ orgId: string; ideaId: string }>) =>
    db
      .selectFrom('readings')
      .selectAll()
      .select(
        sql<boolean>`"mediaId" is not null and exists (
          select from media where media."orgId" = readings."orgId" and media.id = readings."mediaId")`.as(
          'hasVideo',
        ),
      )
      .where('orgId', '=', params.orgId)
      .where('ideaId', '=', params.ideaId)
      .orderBy('takenAt', 'desc')
      .orderBy('id', 'desc'),
);

/** All of an idea's readings, of which there are at most `MAX_READINGS_ON_IDEA`, last taken first. */
export async function readingRowsOf(
  { db, orgId }: Scope,
  idea: IdeaRow,
): Promise<ReadingRow[]> {
  if (idea.readingCount === 0) return [];
  return selectOfIdea(db, { orgId, ideaId: idea.id });
}

export function findReading(
  { db, orgId }: Scope,
  id: string,
): Promise<{ ideaId: string } | undefined> {
  return db
    .selectFrom('readings')
    .select('ideaId')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function isConfirmed(idea: IdeaRow): boolean {
  return idea.confirmerIds.length > 0;
}

function standingOf(row: ReadingRow, idea: IdeaRow): Reading['standing'] {
  // A round that ends by an edit goes on with the same trial, so only a reject drops its readings.
  if (row.phase === 'after' && row.round <= idea.rejectedRound)
    return 'rejected';
  return row.missedRound === idea.round ? 'since_confirm' : 'counts';
}

export function clipOf(row: ReadingRow): Clip | null {
  const { hasVideo, mediaId, clipStart: start, clipEnd: end } = row;
  return hasVideo && mediaId !== null && start !== null && end !== null
    ? { mediaId, start, end }
    : null;
}

/** Nobody drops a colleague's awkward reading, unless that colleague can no longer do it. */
export function whyNotWithdraw(
  { caller }: CallerScope,
  idea: IdeaRow,
  row: ReadingRow,
  people: Directory,
) {
  const { takerId } = row;
  const isOrphan = !people.isActive(takerId) || !isOnIdea(takerId, idea);
  if (!isOnIdea(caller.id, idea) || (takerId !== caller.id && !isOrphan))
    return 'forbidden.withdrawReading';
  if (idea.step === 'archived') return 'archived.idea';
  if (isConfirmed(idea) && standingOf(row, idea) === 'counts')
    return 'forbidden.readingConfirmed';
  return null;
}

export function toReading(
  scope: CallerScope,
  idea: IdeaRow,
  row: ReadingRow,
  people: Directory,
): Reading {
  const { id, ideaId, phase, value, unit, method, round, takenAt } = row;
  return {
    id,
    ideaId,
    phase,
    value,
    unit,
    method,
    clip: clipOf(row),
    round,
    takenBy: people.person(row.takerId),
    takenAt,
    standing: standingOf(row, idea),
    canWithdraw: whyNotWithdraw(scope, idea, row, people) === null,
  };
}

function counted(rows: ReadingRow[], idea: IdeaRow): ReadingRow[] {
  return rows.filter((row) => standingOf(row, idea) === 'counts');
}

function mainSeries(rows: ReadingRow[], idea: IdeaRow): Series {
  return summarizeReadings(counted(rows, idea))[0] ?? seriesOf('', []);
}

export async function listReadings(
  scope: CallerScope,
  ideaId: string,
  cursor: string | undefined,
): Promise<ReadingsPage> {
  const idea = await findIdea(scope, ideaId);
  const last = readTimeCursor(cursor);
  const rows = await readingRowsOf(scope, idea);
  const { items, nextCursor } = toPage(
    rows.filter(
      ({ takenAt, id }) =>
        takenAt < last.time || (takenAt === last.time && id < last.id),
    ),
    ({ takenAt, id }) => [takenAt, id],
    READINGS_PER_PAGE,
  );
  const people = await lookUpPeople(
    scope,
    items.map(({ takerId }) => takerId),
  );
  return {
    ...mainSeries(rows, idea),
    items: items.map((row) => toReading(scope, idea, row, people)),
    nextCursor,
  };
}

/** The median, so that a comparison shows neither the worst before nor the best after. */
function typicalCycle(rows: ReadingRow[], phase: Phase): Clip | null {
  const cycles = rows
    .filter((row) => row.phase === phase && row.hasVideo)
    .sort((a, b) => a.value - b.value);
  const middle = cycles[Math.floor(cycles.length / 2)];
  return middle ? clipOf(middle) : null;
}

export async function describeReadings(
  scope: CallerScope,
  idea: IdeaRow,
): Promise<Pick<Idea, keyof typeof readingsShape>> {
  const rows = counted(await readingRowsOf(scope, idea), idea);
  return {
    readings: {
      total: idea.readingCount,
      series: summarizeReadings(rows),
      cycles: {
        before: typicalCycle(rows, 'before'),
        after: typicalCycle(rows, 'after'),
      },
      canLog: mayLogReadings(scope.caller.id, idea),
      isFixed: isConfirmed(idea),
    },
  };
}
