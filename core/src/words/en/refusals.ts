import type { InnerPhrase, WordInner } from '../entry.ts';
import { grouped, plural } from './format.ts';

const IDEA_ACTIONS = {
  edit: 'edit this idea',
  advance: 'advance this idea',
  addPeople: 'add people',
  declineRequest: 'decline a request to join',
  nudge: 'nudge a verifier',
};

const count = (number: number, noun: string): string =>
  `${number} ${plural(number, noun)}`;

const wait = (minutes: number): string =>
  minutes > 90
    ? count(Math.ceil(minutes / 60), 'hour')
    : count(minutes, 'minute');

/** Why the server refuses a request. A key, up to its first dot, is the `code` that the API gives. */
export const refusals = {
  // Any request
  server_error: 'Something went wrong on the server. Try again.',
  'unavailable.data':
    'The server cannot reach or write its data just now. Try again shortly.',
  too_large: 'This request is too large',
  'too_many_requests.network': ({ seconds }: { seconds: number }) =>
    `Too many requests from this network. Try again in ${seconds < 60 ? count(seconds, 'second') : wait(Math.round(seconds / 60))}.`,
  'invalid_input.cursor': 'This cursor is not one that a list gave',
  'invalid_input.fields': (
    { faults }: { faults: InnerPhrase[] },
    word: WordInner,
  ) => faults.map(word).join('. '),
  // `detail` is zod's or Fastify's own English. Only a faulty program meets it, so another language may leave it out.
  'invalid_input.request': ({ detail }: { detail: string }) => detail,
  'invalid_input.field': ({
    path,
    detail,
  }: {
    path: string;
    detail: string;
  }) =>
    /^(Invalid|Too )/.test(detail)
      ? `${path || 'The request'}: ${detail}`
      : detail,

  'not_found.address': 'This address was not found',
  'not_found.organization': 'This organization was not found',
  'not_found.accessRequest': 'This request was not found',
  'not_found.team': 'This team was not found',
  'not_found.passkey': 'This passkey was not found',
  'not_found.comment': 'This comment was not found',
  'not_found.person': 'This person was not found',
  'not_found.verifier': 'This verifier was not found',
  'not_found.idea': 'This idea was not found',
  'not_found.entry': 'This entry was not found',
  'not_found.media': 'This photo or video was not found',
  'not_found.file': 'This file was not found',
  'not_found.reward': 'This reward was not found',
  'not_found.order': 'This order was not found',
  'not_found.task': 'This task was not found',

  // Signing in
  unauthenticated: 'Sign in to continue',
  'deactivated.caller': 'Your account is deactivated. Ask your admin.',
  no_organization: 'Your organization is not set up yet',
  invitation_needed:
    'An address with a + needs an invitation. Use your plain address, or ask your admin.',
  mail_unavailable: 'The code could not be mailed. Try again in a moment.',
  mailbox_refused:
    'The mail server knows no mailbox with this address. Check its spelling.',
  code_expired: 'This code no longer works. Ask for a new one.',
  'forbidden.adminsOnly': 'Only an admin can do this',
  'forbidden.managersOnly': 'Only managers and admins can see this',
  passkey_refused:
    'The passkey could not be checked. Try again, or use a code.',
  passkey_expired: 'That took too long. Try the passkey again.',
  passkey_exists: 'This passkey is already in use',
  passkey_unknown:
    'This passkey is not known here. Sign in with a code, then add one in Profile.',
  'wrong_code.tryAgain':
    'That code is not right. Use the one in the newest mail.',
  'wrong_code.lastTry':
    'That code is not right, and that was the last try. Ask for a new one.',
  'too_many_requests.codesSent': ({ minutes }: { minutes: number }) =>
    `Several codes were sent to this address already. Try again in ${wait(minutes)}.`,
  'too_many_requests.newcomers': ({ minutes }: { minutes: number }) =>
    `Many new addresses have asked for a code. Try again in ${wait(minutes)}, or ask your admin to invite you.`,
  'too_many_requests.wrongCodes': ({ minutes }: { minutes: number }) =>
    `Too many wrong codes were entered for this address. Try again in ${wait(minutes)}.`,

  // Organizations, people and teams
  'too_many_requests.accessRequests':
    'Your earlier requests have arrived. You can send another tomorrow.',
  'id_taken.accessRequest': 'Another request has this id',
  last_admin:
    'This is the last active admin. Make someone else an admin first, and wait until they have signed in.',
  address_released:
    'This address now belongs to another organization. Invite them with a different one.',
  domain_taken: ({ domain }: { domain: string }) =>
    `${domain} already belongs to an organization`,
  public_domain: ({ domain }: { domain: string }) =>
    `Anyone can get an address at ${domain}. Give the organization's own domain, and invite other addresses one by one.`,
  address_taken: ({ email }: { email: string }) =>
    `${email} already has an account in another organization`,
  'address_taken.colleague': ({ email }: { email: string }) =>
    `${email} already has an account here`,
  'address_taken.domain': ({ email }: { email: string }) =>
    `${email} belongs to another organization`,
  invitation_has_points: ({ email }: { email: string }) =>
    `${email} has earned points, which would be lost. Correct the address, or deactivate them.`,
  invitation_used:
    'This person has signed in, so their invitation can no longer change',
  'too_many_addresses.text': ({ limit }: { limit: number }) =>
    `Paste at most ${grouped(limit)} characters at a time. Only names and addresses are needed.`,
  too_many_addresses: ({ limit }: { limit: number }) =>
    `Paste at most ${grouped(limit)} lines or addresses at a time`,
  'no_address.empty': 'Enter at least one address like name@company.com',
  'no_address.malformed': ({ line, text }: { line: number; text: string }) =>
    `Line ${line}: "${text}" is not an address like name@company.com`,
  name_taken: ({ name }: { name: string }) =>
    `There is already a team called ${name}`,

  // Ideas
  'forbidden.notOnIdea': ({ action }: { action: keyof typeof IDEA_ACTIONS }) =>
    `Only the author and collaborators can ${IDEA_ACTIONS[action]}`,
  'archived.idea': 'This idea is archived, so it cannot change',
  'draft.archive': 'A draft is discarded, not archived',
  'forbidden.archive': 'Only the author or an admin can archive this idea',
  'reason.archive': 'Say why you are archiving this idea',
  not_archived: 'This idea is not archived',
  'forbidden.restore': 'Only the person who archived this idea can restore it',
  not_at_verify: 'This idea is not waiting for votes',
  already_voted: 'You have already voted on this result',
  'verifyResult.nothingToConfirm': 'There is no result to confirm yet',
  'id_taken.vote': 'Another vote has this id',
  'done.changePeople': 'This idea is done, so its people cannot change',
  'forbidden.removeCollaborator': 'Only the author can remove a collaborator',
  'author.leave': 'The author cannot leave. Archive the idea instead.',
  'id_taken.idea': 'Another idea has this id',
  not_verified:
    'An idea can be tried in another team once peers have verified it',
  'archived.copy':
    'This idea is archived, so it cannot be tried in another team',
  already_submitted:
    'This idea was submitted already. Open it to add what you did.',
  'pair.notCandidate':
    'Before and After are photos or videos of this idea, from Relate, Experiment or Verify',
  'pair.same': 'Before and After cannot be the same picture',
  savings_corrected:
    'An admin corrected the savings, so only an admin can change them',
  no_savings: 'This idea has no savings to correct',
  'forbidden.submit': 'Only the author can submit an idea',
  'submitted.discard':
    'Only a draft can be discarded. Archive this idea instead.',
  'nudged.recently': 'This person has been nudged in the last day',
  edit_conflict: 'This was changed while you were editing it',
  'draft.advance': 'Submit this draft first',
  'done.advance': 'This idea is done',
  'full.idea': ({ limit }: { limit: number }) =>
    `An idea can have at most ${limit} people`,
  'deactivated.colleague': ({ name }: { name: string }) =>
    `${name} is deactivated`,

  idea_updated: 'This idea was updated, reload',
};
