import { tenancy } from './001-tenancy.ts';
import { accounts } from './002-accounts.ts';
import { ideas } from './003-ideas.ts';
import { points } from './004-points.ts';
import { collaboration } from './005-collaboration.ts';
import { media } from './006-media.ts';
import { findings } from './007-findings.ts';
import { adminLog } from './008-admin-log.ts';
import { generatedResults } from './009-generated-results.ts';
import { derivedData } from './010-derived-data.ts';
import { limits } from './011-limits.ts';
import { invitations } from './012-invitations.ts';
import { orderNotices } from './013-order-notices.ts';
import { removals } from './014-removals.ts';

/** The SQL of each migration, by name. A released one never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-tenancy': tenancy,
  '002-accounts': accounts,
  '003-ideas': ideas,
  '004-points': points,
  '005-collaboration': collaboration,
  '006-media': media,
  '007-findings': findings,
  '008-admin-log': adminLog,
  '009-generated-results': generatedResults,
  '010-derived-data': derivedData,
  '011-limits': limits,
  '012-invitations': invitations,
  '013-order-notices': orderNotices,
  '014-removals': removals,
};
