import {
  codeOf,
  phrase,
  word,
  type Phrase,
  type ValuesOf,
} from '@frontline/core';
import { english, type RefusalKey } from '@frontline/core/catalog';

type Refusal = Phrase<RefusalKey>;
type CodeOf<Key> = Key extends `${infer Code}.${string}` ? Code : Key;

/** By key, or else by code. Anything unlisted is a rule that is not met: 422. */
const STATUS: Partial<Record<string, number>> = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  'deactivated.caller': 403,
  link_expired: 403,
  media_confirmed: 403,
  other_team: 403,
  own_idea: 403,
  not_found: 404,
  address_taken: 409,
  already_settled: 409,
  already_voted: 409,
  cost_changed: 409,
  domain_taken: 409,
  edit_conflict: 409,
  id_taken: 409,
  idea_updated: 409,
  name_taken: 409,
  number_taken: 409,
  passkey_exists: 409,
  removed: 410,
  too_large: 413,
  bad_range: 416,
  too_many_requests: 429,
  server_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
  unavailable: 503,
} satisfies Partial<Record<RefusalKey | CodeOf<RefusalKey>, number>>;

/** A rule that is not met, or a field at fault, with the field's name as its code. */
export interface Fault {
  code: string;
  phrase: Phrase;
}

const toFault = (rule: Refusal): Fault => ({
  code: codeOf(rule),
  phrase: rule,
});

/** A refusal, which `replyWithError` words for its reader. `message` is English, for the server's log. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly phrase: Refusal;
  readonly faults: Fault[] | undefined;

  constructor(reason: Refusal, faults?: Fault[]) {
    super(word(english, reason));
    this.phrase = reason;
    this.code = codeOf(reason);
    this.statusCode = STATUS[reason.key] ?? STATUS[this.code] ?? 422;
    this.faults =
      faults ?? (this.statusCode === 422 ? [toFault(reason)] : undefined);
  }
}

export function refusal<Key extends RefusalKey>(
  key: Key,
  ...values: ValuesOf<Key>
): HttpError {
  return new HttpError(phrase<Key>(key, ...values));
}

/** Throws a 422 that leads with the first rule and lists them all. */
export function refuseUnmet(unmet: Refusal[]): void {
  const [first] = unmet;
  if (first) throw new HttpError(first, unmet.map(toFault));
}

export function unavailable(): HttpError {
  return refusal('unavailable.data');
}
