import type { AccountTables } from './accounts.ts';
import type { CollaborationTables } from './collaboration.ts';
import type { IdeaTables } from './ideas.ts';
import type { MediaTables } from './media.ts';
import type { PointTables } from './points.ts';

/** Times are ISO 8601 strings, dates are `YYYY-MM-DD`, and counts and decimals are numbers. */
export interface Tables
  extends
    AccountTables,
    IdeaTables,
    PointTables,
    CollaborationTables,
    MediaTables {
  server_secrets: { name: string; value: string };
  derived_version: { version: number };
}
