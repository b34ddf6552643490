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
import { cards } from './015-cards.ts';
import { files } from './016-files.ts';
import { evidence } from './017-evidence.ts';
import { peerReview } from './018-peer-review.ts';
import { readings } from './019-readings.ts';
import { pointLimits } from './020-point-limits.ts';
import { help } from './021-help.ts';
import { boards } from './022-boards.ts';
import { monthEnd } from './023-month-end.ts';
import { roster } from './024-roster.ts';
import { signInCards } from './025-sign-in-cards.ts';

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
  '015-cards': cards,
  '016-files': files,
  '017-evidence': evidence,
  '018-peer-review': peerReview,
  '019-readings': readings,
  '020-point-limits': pointLimits,
  '021-help': help,
  '022-boards': boards,
  '023-month-end': monthEnd,
  '024-roster': roster,
  '025-sign-in-cards': signInCards,
};
