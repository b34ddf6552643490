import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import { lockKey } from '../../platform/lockKey.ts';
import type { CallerScope, CallerWrite } from '../../platform/scope.ts';
import type { IdeaHead } from '../idea/queries.ts';

const MB = 2 ** 20;
/** Nobody else sees a draft, so no admin could free what it takes. */
const DRAFTS_MB = 250;
const DAILY_MB = 3000;

/** One person's uploads to different ideas must each count the others. */
export function lockQuota(tx: CallerWrite): Promise<void> {
  return lockKey(tx, `uploads of ${tx.caller.id}`);
}

/** Refuses a file that would take its uploader past their share of the store. An unfinished upload counts whole. */
export async function refusePastQuota(
  { db, orgId, caller, now }: CallerScope,
  idea: IdeaHead,
  { id, sizeBytes }: { id: string; sizeBytes: number },
): Promise<void> {
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  const { rows } = await sql<{
    today: number;
    drafts: number;
    otherDrafts: number;
  }>`
    with unfinished as (
      select "ideaId", "sizeBytes" from uploads
      where "orgId" = ${orgId} and "userId" = ${caller.id} and not "isFinished" and id <> ${id})
    select (select coalesce(sum("sizeBytes"), 0) from unfinished) + (
      select coalesce(sum("sizeBytes"), 0) from media
      where "orgId" = ${orgId} and "uploadedBy" = ${caller.id} and "createdAt" > ${dayAgo}) as today,
      coalesce(sum("sizeBytes"), 0) as drafts,
      coalesce(sum("sizeBytes") filter (where ideas.id <> ${idea.id}), 0) as "otherDrafts"
    from ideas, lateral (
      select "sizeBytes" from media where media."orgId" = ideas."orgId" and "ideaId" = ideas.id
      union all select "sizeBytes" from unfinished where "ideaId" = ideas.id) files
    where ideas."orgId" = ${orgId} and "authorId" = ${caller.id} and ideas.step = 'draft'`.execute(
    db,
  );
  const { today = 0, drafts = 0, otherDrafts = 0 } = rows[0] ?? {};

  if (today + sizeBytes > DAILY_MB * MB)
    throw refusal('uploads_exceeded', { megabytes: DAILY_MB });
  // One draft by itself may hold all that a step may.
  if (
    idea.step === 'draft' &&
    otherDrafts > 0 &&
    drafts + sizeBytes > DRAFTS_MB * MB
  )
    throw refusal('drafts_full', { megabytes: DRAFTS_MB });
}
