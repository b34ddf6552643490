import {
  DAY_MS,
  type Page,
  type Share,
  type Step,
  type TimelineEntry,
} from '@frontline/core';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.ts';
import type { CallerScope, CallerWrite, Scope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findIdeaHead, type IdeaHead } from './queries.ts';

const TIMELINE_PAGE_SIZE = 50;

interface NewTimelineEntry {
  kind: TimelineEntry['kind'];
  subjectId?: string;
  step?: Step;
  note?: string | null;
  fields?: string[];
  points?: Share[];
}

/** Adds what the caller did to the locked idea's timeline. A draft has none. */
export async function addToTimeline(
  tx: CallerWrite,
  idea: IdeaHead,
  { fields = [], points = [], ...entry }: NewTimelineEntry,
): Promise<void> {
  if (idea.step === 'draft') return;
  const { db, orgId, caller, now } = tx;
  await db
    .insertInto('idea_events')
    .values({
      ...entry,
      orgId,
      id: crypto.randomUUID(),
      ideaId: idea.id,
      position: sql`(select coalesce(max(position), 0) + 1 from idea_events where "orgId" = ${orgId} and "ideaId" = ${idea.id})`,
      actorId: caller.id,
      fields,
      points: JSON.stringify(points.filter(({ amount }) => amount > 0)),
      createdAt: now.toISOString(),
    })
    .execute();
}

export async function listTimeline(
  scope: CallerScope,
  ideaId: string,
  cursor?: string,
): Promise<Page<TimelineEntry>> {
  await findIdeaHead(scope, ideaId);
  const rows = await scope.db
    .selectFrom('idea_events')
    .selectAll()
    .where('orgId', '=', scope.orgId)
    .where('ideaId', '=', ideaId)
    .where('position', '>', readCursor(cursor, z.int32()) ?? 0)
    .orderBy('position')
    .limit(TIMELINE_PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(
    rows,
    ({ position }) => position,
    TIMELINE_PAGE_SIZE,
  );
  const people = await lookUpPeople(
    scope,
    items.flatMap(({ actorId, subjectId, points }) => [
      actorId,
      subjectId,
      ...points.map(({ userId }) => userId),
    ]),
  );
  return {
    nextCursor,
    items: items.map(
      ({
        id,
        kind,
        actorId,
        subjectId,
        step,
        note,
        fields,
        points,
        createdAt,
      }) => ({
        id,
        kind,
        actor: people.person(actorId),
        subject: subjectId ? people.person(subjectId) : null,
        step,
        note,
        fields,
        points: points.map(({ userId, amount }) => ({
          person: people.person(userId),
          amount,
        })),
        createdAt,
      }),
    ),
  };
}

/** Who has been nudged about this idea in the last 24 hours. */
export async function listNudgedIds(
  { db, orgId, now }: Scope,
  ideaId: string,
): Promise<(string | null)[]> {
  const nudges = await db
    .selectFrom('idea_events')
    .select('subjectId')
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .where('kind', '=', 'nudged')
    .where('createdAt', '>', new Date(now.getTime() - DAY_MS).toISOString())
    .execute();
  return nudges.map(({ subjectId }) => subjectId);
}
