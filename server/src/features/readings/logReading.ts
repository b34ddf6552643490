import {
  type Clip,
  clipSeconds,
  isOnIdea,
  isSameCycle,
  MAX_READINGS_ON_IDEA,
  MAX_UNITS_ON_IDEA,
  type NewReadingBody,
  type Reading,
  SECONDS,
  seriesUnit,
} from '@frontline/core';
import { randomUUID } from 'node:crypto';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import {
  type CallerScope,
  type CallerWrite,
  transact,
} from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { recordActivity } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { refuseIfRemovedId } from '../idea/removals.ts';
import { findMediaRow, type MediaRow } from '../media/queries.ts';
import {
  clipOf,
  isConfirmed,
  type ReadingRow,
  readingRowsOf,
  toReading,
} from './queries.ts';

/** A player's idea of a video's length differs from ours by a frame or two. */
const LENGTH_SLACK_SECONDS = 0.25;

function authorise({ caller }: CallerWrite, idea: IdeaRow): void {
  if (!isOnIdea(caller.id, idea)) throw refusal('forbidden.logReading');
  refuseIfArchived(idea);
  if (idea.step === 'draft') throw refusal('readings_on_draft');
  if (idea.readingCount >= MAX_READINGS_ON_IDEA)
    throw refusal('too_many_readings', { limit: MAX_READINGS_ON_IDEA });
}

function checkedUnit(typed: string, others: ReadingRow[]): string {
  const known = [...new Set(others.map(({ unit }) => unit))];
  const unit = seriesUnit(typed, known);
  if (!known.includes(unit) && known.length >= MAX_UNITS_ON_IDEA)
    throw refusal('too_many_units', { limit: MAX_UNITS_ON_IDEA });
  return unit;
}

async function checkedVideo(
  tx: CallerWrite,
  idea: IdeaRow,
  clip: Clip,
  others: ReadingRow[],
): Promise<MediaRow> {
  const video = await findMediaRow(tx, clip.mediaId);
  const isStepVideo = video?.kind === 'video' && video.parentId === null;
  if (!isStepVideo || video.ideaId !== idea.id)
    throw refusal('not_found.media');
  const length = (video.durationSeconds ?? 0) + LENGTH_SLACK_SECONDS;
  if (clipSeconds(clip) <= 0 || clip.end > length)
    throw refusal('clip_outside_video');
  if (others.map(clipOf).some((other) => other && isSameCycle(clip, other)))
    throw refusal('cycle_marked');
  return video;
}

/** A phone's clock can be wrong, and nothing was measured before the idea was, or in the future. */
function plausibleTime(
  { now }: CallerWrite,
  idea: IdeaRow,
  claimed: string | undefined,
): string {
  if (claimed === undefined) return now.toISOString();
  const earliest = Date.parse(idea.submittedAt ?? idea.createdAt);
  const time = Math.max(earliest, Date.parse(claimed));
  return new Date(Math.min(time, now.getTime())).toISOString();
}

function dayOf(time: string, utcOffset: number): string {
  const local = new Date(Date.parse(time) + utcOffset * 60_000);
  return local.toISOString().slice(0, 10);
}

async function present(
  tx: CallerWrite,
  idea: IdeaRow,
  row: ReadingRow,
): Promise<Reading> {
  return toReading(tx, idea, row, await lookUpPeople(tx, [row.takerId]));
}

export function logReading(
  scope: CallerScope,
  ideaId: string,
  { id = randomUUID(), clip, utcOffset = 0, ...body }: NewReadingBody,
): Promise<Reading> {
  return transact(scope, async (tx) => {
    await lockKey(tx, id);
    const idea = await lockIdea(tx, ideaId);
    const others = await readingRowsOf(tx, idea);
    const earlier = others.find(
      (row) => row.id === id && row.takerId === tx.caller.id,
    );
    if (earlier) return present(tx, idea, earlier);
    await refuseIfRemovedId(tx, id);
    authorise(tx, idea);

    const video = clip && (await checkedVideo(tx, idea, clip, others));
    const takenAt = plausibleTime(tx, idea, body.takenAt);
    await tx.db
      .insertInto('readings')
      .values({
        orgId: tx.orgId,
        id,
        ideaId,
        phase: body.phase,
        value: clip ? clipSeconds(clip) : body.value,
        unit: checkedUnit(clip ? SECONDS : (body.unit ?? ''), others),
        method: clip ? 'video' : (body.method ?? 'typed'),
        mediaId: clip?.mediaId,
        clipStart: clip?.start,
        clipEnd: clip?.end,
        // A video shows the attempt and the day on which it was made, whenever it is timed.
        round: video?.round ?? Math.min(body.round ?? idea.round, idea.round),
        day: dayOf(video?.createdAt ?? takenAt, utcOffset),
        missedRound: isConfirmed(idea) ? idea.round : null,
        takerId: tx.caller.id,
        takenAt,
        createdAt: tx.now.toISOString(),
      })
      .onConflict((clash) => clash.doNothing())
      .execute();

    const readingCount = idea.readingCount + 1;
    const stored = (await readingRowsOf(tx, { ...idea, readingCount })).find(
      (row) => row.id === id && row.takerId === tx.caller.id,
    );
    if (!stored) throw refusal('id_taken.reading');
    await recordActivity(tx, idea, 'readings', { readingCount });
    return present(tx, idea, stored);
  });
}
