import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerWrite } from '../../platform/scope.ts';
import type { IdeaHead } from '../idea/queries.ts';
import { lockKey } from '../../platform/lockKey.ts';

const MB = 2 ** 20;
/** Nobody else sees a draft, so no admin could free what it takes. */
const DRAFTS_MB = 250;
const DAILY_MB = 3000;

/** Refuses a file that would take its uploader past their share of the store. */
export async function refusePastQuota(
  tx: CallerWrite,
  idea: IdeaHead,
  sizeBytes: number,
): Promise<void> {
  const { db, orgId, caller, now } = tx;
  // One person's uploads to different ideas must each count the others.
  await lockKey(tx, `uploads of ${caller.id}`);
  const dayAgo = new Date(now.getTime() - DAY_MS).toISOString();
  const { rows } = await sql<{
    today: number;
    drafts: number;
    otherDrafts: number;
  }>`
    select (
      select coalesce(sum("sizeBytes"), 0) from media
      where "orgId" = ${orgId} and "uploadedBy" = ${caller.id} and "createdAt" > ${dayAgo}) as today,
      coalesce(sum("sizeBytes"), 0) as drafts,
      coalesce(sum("sizeBytes") filter (where ideas.id <> ${idea.id}), 0) as "otherDrafts"
    from ideas join media on media."orgId" = ideas."orgId" and "ideaId" = ideas.id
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
