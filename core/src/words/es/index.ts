import { access, accessLog } from './access.ts';
import { adminLog } from './adminLog.ts';
import { boards } from './boards.ts';
import { collaboration } from './collaboration.ts';
import { exportWords } from './exports.ts';
import { limits } from './limits.ts';
import { mail } from './mail.ts';
import { media } from './media.ts';
import { peerReview } from './peerReview.ts';
import { points } from './points.ts';
import { readings } from './readings.ts';
import { refusals } from './refusals.ts';
import { roster, rosterLog } from './roster.ts';
import { sharedSpanish } from './shared.ts';

export const spanish = {
  ...sharedSpanish,
  ...refusals,
  ...limits,
  ...access,
  ...accessLog,
  ...roster,
  ...boards,
  ...collaboration,
  ...media,
  ...peerReview,
  ...points,
  ...readings,
  ...mail,
  ...adminLog,
  ...rosterLog,
  ...exportWords,
};
