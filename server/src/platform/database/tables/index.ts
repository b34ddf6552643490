import type { AccountTables } from './accounts.ts';
import type { CollaborationTables } from './collaboration.ts';
import type { IdeaTables } from './ideas.ts';
import type { MediaTables } from './media.ts';
import type { PointTables } from './points.ts';
import type { PeerReviewTables } from './peerReview.ts';
import type { ReadingTables } from './readings.ts';
import type { BoardTables } from './boards.ts';
import type { AccessTables } from './access.ts';

/** Times are ISO 8601 strings, dates are `YYYY-MM-DD`, and counts and decimals are numbers. */
export interface Tables
  extends
    AccessTables,
    AccountTables,
    BoardTables,
    ReadingTables,
    IdeaTables,
    PointTables,
    CollaborationTables,
    PeerReviewTables,
    MediaTables {
  server_secrets: { name: string; value: string };
  derived_version: { version: number };
}
