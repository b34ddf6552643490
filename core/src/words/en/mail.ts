import type { MailedKind } from '../../contract/inbox.ts';
import { isolated } from '../../rules/text.ts';

const HEADLINES: Record<MailedKind, (who: string, title: string) => string> = {
  added: (who, title) => `${who} added you to ${title}`,
  join_requested: (who, title) => `${who} asks to join ${title}`,
  mentioned: (who, title) => `${who} mentioned you on ${title}`,
  task_assigned: (who, title) => `${who} gave you a task on ${title}`,
  vote_wanted: (_, title) => `Your vote is wanted on ${title}`,
  nudged: (who, title) => `${who} asks you to verify ${title}`,
  rejected: (who, title) => `${who} sent ${title} back to Experiment`,
  stalled: (_, title) => `${title} has not moved for a while`,
  asked: (who, title) => `${who} has a question about ${title}`,
  concern_raised: (who, title) =>
    `${who} raised a safety concern about ${title}`,
  check_wanted: (_, title) => `Does ${title} still work?`,
  slipped: (who, title) => `${who} found that ${title} has slipped`,
  reported: (who, title) => `${who} reported something on ${title}`,
  order_placed: (who, title) => `${who} ordered ${title}`,
  order_fulfilled: (_, title) => `Your order of ${title} is fulfilled`,
  order_refused: (_, title) =>
    `Your order of ${title} was refused, and its points are back`,
  card_made: (who) =>
    `${who} made a sign-in card for you, which signed you out everywhere`,
};

export const mail = {
  'mail.code.subject': ({ code }: { code: string }) =>
    `${code} is your Frontline Ideas code`,
  'mail.code.text': ({ code, minutes }: { code: string; minutes: number }) =>
    `Enter ${code} to sign in to Frontline Ideas. It works once, for ${minutes} minutes.\n\nIf you did not ask for it, you can ignore this mail. Give the code to nobody.`,

  'mail.invitation.subject': 'You are invited to Frontline Ideas',
  'mail.invitation.text': (values: {
    /** Null for an organization's first admin. */
    inviterName: string | null;
    orgName: string;
    email: string;
    url: string;
  }) =>
    [
      values.inviterName
        ? `${isolated(values.inviterName)} has invited you to Frontline Ideas at ${isolated(values.orgName)}.`
        : `Frontline Ideas is set up for ${values.orgName}, and you are its admin.`,
      'It is where you and your colleagues suggest small improvements, try them out and earn points.',
      `Sign in with ${values.email} here:\n${values.url}`,
    ].join('\n\n'),

  'mail.addressChanged.subject':
    'This address no longer signs you in to Frontline Ideas',
  'mail.addressChanged.text': ({ adminName }: { adminName: string }) =>
    `${isolated(adminName)} changed the address of your account, with its ideas and points. If you did not expect this, tell another admin or your manager.`,

  'mail.notice.subject': (values: {
    kind: MailedKind;
    actorName: string | null;
    title: string;
  }) =>
    HEADLINES[values.kind](
      isolated(values.actorName ?? 'A colleague'),
      `“${isolated(values.title)}”`,
    ),
  'mail.notice.text': (values: {
    subject: string;
    quote: string | undefined;
    url: string;
    settingsUrl: string;
  }) =>
    [
      values.subject.endsWith('?') ? values.subject : `${values.subject}.`,
      values.quote,
      `Open it in Frontline Ideas:\n${values.url}`,
      `Choose which mail you get:\n${values.settingsUrl}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
};
