import { placeOfNotice, type MailedKind, type Notice } from '@frontline/core';
import type { Mail } from '../../platform/mail.ts';

const HEADLINES: Record<MailedKind, (who: string, title: string) => string> = {
  added: (who, title) => `${who} added you to ${title}`,
  join_requested: (who, title) => `${who} asks to join ${title}`,
  mentioned: (who, title) => `${who} mentioned you on ${title}`,
  task_assigned: (who, title) => `${who} gave you a task on ${title}`,
  vote_wanted: (_, title) => `Your vote is wanted on ${title}`,
  nudged: (who, title) => `${who} asks you to verify ${title}`,
  rejected: (who, title) => `${who} sent ${title} back to Experiment`,
  stalled: (_, title) => `${title} has not moved for a while`,
  order_fulfilled: (_, title) => `Your order of ${title} is fulfilled`,
  order_refused: (_, title) =>
    `Your order of ${title} was refused, and its points are back`,
};

export interface MailedNotice extends Notice {
  kind: MailedKind;
  detail: string | null;
}

function pathOf(notice: Notice): string {
  const place = placeOfNotice(notice);
  if (!place) return 'score';
  return `ideas/${place.id}${place.focus ? `?focus=${place.focus}` : ''}`;
}

export function wordMail(
  notice: MailedNotice,
  publicUrl: string,
): Omit<Mail, 'to'> {
  const subject = HEADLINES[notice.kind](
    notice.actorName ?? 'A colleague',
    `“${notice.title}”`,
  ).replace(/\s+/g, ' ');
  const paragraphs = [
    `${subject}.`,
    // Quoted, so that a colleague's words cannot pass for ours.
    notice.detail?.replace(/^/gm, '> '),
    `Open it in Frontline Ideas:\n${publicUrl}/app/${pathOf(notice)}`,
    `Choose which mail you get:\n${publicUrl}/app/profile`,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}
