// This is `@frontline/core/catalog`. The main entry imports only its types, to keep the server's words out of the app's bundle.
import { adminLog } from './en/adminLog.ts';
import { limits } from './en/limits.ts';
import { mail } from './en/mail.ts';
import { refusals } from './en/refusals.ts';
import type { Entry } from './entry.ts';
import { sharedEnglish, type RulePhrase } from './shared.ts';

export const english = {
  ...sharedEnglish,
  ...refusals,
  ...limits,
  ...mail,
  ...adminLog,
} satisfies Record<string, Entry>;

/** Every language is one object of this type. */
export type Catalog = typeof english;

export type RefusalKey =
  keyof typeof refusals | keyof typeof limits | RulePhrase['key'];
export type AdminLogKey = keyof typeof adminLog;
