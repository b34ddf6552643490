// This is `@frontline/core/catalog`. The main entry imports only its types, to keep the server's words out of the app's bundle.
import { adminLog } from './en/adminLog.ts';
import { boards } from './en/boards.ts';
import { collaboration } from './en/collaboration.ts';
import { media } from './en/media.ts';
import { peerReview } from './en/peerReview.ts';
import { points } from './en/points.ts';
import { readings } from './en/readings.ts';
import { exportWords } from './en/exports.ts';
import { roster, rosterLog } from './en/roster.ts';
import { access, accessLog } from './en/access.ts';
import { limits } from './en/limits.ts';
import { mail } from './en/mail.ts';
import { refusals } from './en/refusals.ts';
import type { Entry } from './entry.ts';
import { spanish } from './es/index.ts';
import { DEFAULT_LANGUAGE, type Language } from './languages.ts';
import { sharedEnglish, type RulePhrase } from './shared.ts';

const allRefusals = {
  ...refusals,
  ...limits,
  ...access,
  ...roster,
  ...boards,
  ...collaboration,
  ...media,
  ...peerReview,
  ...points,
  ...readings,
};

export const english = {
  ...sharedEnglish,
  ...allRefusals,
  ...mail,
  ...adminLog,
  ...accessLog,
  ...rosterLog,
  ...exportWords,
} satisfies Record<string, Entry>;

/** Every language is one object of this type. */
export type Catalog = typeof english;

const CATALOGS: Record<Language, Catalog> = {
  en: english,
  es: spanish,
};

/** Null is for someone who has no language of their own yet. */
export function catalogOf(language: Language | null): Catalog {
  return CATALOGS[language ?? DEFAULT_LANGUAGE];
}

export type RefusalKey = keyof typeof allRefusals | RulePhrase['key'];
export type { ExportColumn, ExportValue } from './en/exports.ts';
export type AdminLogKey =
  keyof typeof adminLog | keyof typeof accessLog | keyof typeof rosterLog;
