import {
  phrase,
  placeOfNotice,
  word,
  type MailedKind,
  type Notice,
} from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
import type { Mail } from '../../platform/mail.ts';

export interface MailedNotice extends Notice {
  kind: MailedKind;
  detail: string | null;
}

function pathOf(notice: Notice): string {
  const place = placeOfNotice(notice);
  switch (place.type) {
    case 'idea':
      return `ideas/${place.id}${place.focus ? `?focus=${place.focus}` : ''}`;
    case 'order':
      return `orders/${place.id}`;
    case 'orderToSettle':
      return `orders/${place.id}/settle`;
    case 'score':
      return 'score';
    case 'profile':
      return 'profile';
    case 'reports':
      return 'admin/reports';
  }
}

export function wordMail(
  notice: MailedNotice,
  publicUrl: string,
  words: Catalog,
): Omit<Mail, 'to'> {
  const { kind, actorName, title, detail } = notice;
  const subject = word(
    words,
    phrase('mail.notice.subject', { kind, actorName, title }),
  ).replace(/\s+/g, ' ');
  const text = phrase('mail.notice.text', {
    subject,
    // Quoted, so that a colleague's words cannot pass for ours.
    quote: detail?.replace(/^/gm, '> '),
    url: `${publicUrl}/app/${pathOf(notice)}`,
    settingsUrl: `${publicUrl}/app/profile`,
  });
  return { subject, text: word(words, text) };
}
