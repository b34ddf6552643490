import type { Page, ReportBody, ReportedItem } from '@frontline/core';
import { sql } from 'kysely';
import {
  PAGE_SIZE,
  readTimeCursor,
  toPage,
} from '../../platform/database/paging.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { findComment, presentComment } from '../comments/queries.ts';
import { lookUpPeople } from '../directory/people.ts';
import { findIdeaHead } from '../idea/queries.ts';
import { findMediaRow, presentMedia } from '../media/queries.ts';

const REPORTS_SHOWN = 10;

interface TargetRow extends Pick<ReportBody, 'targetId' | 'targetType'> {
  ideaId: string;
  firstReportedAt: string;
  reportCount: number;
  reports: { reporterId: string; reason: string | null }[];
}

async function present(
  scope: CallerScope,
  { targetId: id, targetType, reports, ...row }: TargetRow,
): Promise<ReportedItem> {
  const idea = await findIdeaHead(scope, row.ideaId);
  const found = targetType === 'comment' && (await findComment(scope, id));
  const file = targetType === 'media' && (await findMediaRow(scope, id));
  const people = await lookUpPeople(
    scope,
    reports.map(({ reporterId }) => reporterId),
  );
  return {
    ...row,
    id,
    ideaTitle: idea.title,
    comment: found ? await presentComment(scope, idea, found.comment) : null,
    media: file ? await presentMedia(scope, idea, file) : null,
    reports: reports.map(({ reporterId, reason }) => ({
      reporter: people.person(reporterId),
      reason,
    })),
  };
}

/** What has open reports and is still there, the latest first. */
export async function listReported(
  scope: CallerScope,
  cursor: string | undefined,
): Promise<Page<ReportedItem>> {
  const before = readTimeCursor(cursor);
  const { rows } = await sql<TargetRow>`
    select "targetId", "targetType", "ideaId", min("createdAt") as "firstReportedAt", count(*) as "reportCount",
      to_json((array_agg(json_build_object('reporterId', "reporterId", 'reason', reason) order by "createdAt", "reporterId"))[1:${sql.lit(REPORTS_SHOWN)}]) as reports
    from reports
    where "orgId" = ${scope.orgId} and "dismissedAt" is null and case "targetType"
      when 'media' then (select true from media where "orgId" = reports."orgId" and id = "targetId")
      else (select not deleted and "removedReason" is null from comments where "orgId" = reports."orgId" and id = "targetId") end
    group by "targetId", "targetType", "ideaId"
    having (min("createdAt"), "targetId") < (${before.time}, ${before.id})
    order by "firstReportedAt" desc, "targetId" desc
    limit ${sql.lit(PAGE_SIZE + 1)}`.execute(scope.db);
  const page = toPage(rows, (row) => [row.firstReportedAt, row.targetId]);
  const items: ReportedItem[] = [];
  for (const row of page.items) items.push(await present(scope, row));
  return { ...page, items };
}
