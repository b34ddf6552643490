import { phrase, word, type Language } from '@frontline/core';
import { catalogOf } from '@frontline/core/catalog';
import type { Job } from '../../../platform/jobs.ts';
import { isMailboxRefused } from '../../../platform/mail.ts';
import type { CallerWrite } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { MAIL_JOB } from '../../inbox/mailNotice.ts';
import { notify } from '../../inbox/notify.ts';

interface AddressNotice {
  /** The address that the account had. */
  to: string;
  locale: Language | null;
  adminName: string;
}

export const ADDRESS_NOTICE_JOB: Job<AddressNotice> = {
  name: 'address-notice',
  options: MAIL_JOB.options,
};

interface Person {
  id: string;
  email: string | null;
  hasSignedIn: boolean;
  pointBalance: number;
}

/** Whoever reads the new mailbox can spend the points, so their owner is told, also where that reader cannot hide it. */
export async function tellOfNewAddress(
  tx: CallerWrite,
  { id, email: earlier, hasSignedIn, pointBalance }: Person,
  email: string | null,
): Promise<void> {
  if (id === tx.caller.id || !(hasSignedIn || pointBalance > 0)) return;
  await notify(tx, {
    kind: 'address_changed',
    recipientIds: [id],
    actorId: tx.caller.id,
    ideaId: null,
    title: '',
    detail: email,
  });
  const { locale, provedEmail } = await tx.db
    .selectFrom('users')
    .select(['locale', 'provedEmail'])
    .where('orgId', '=', tx.orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // An address that no code was entered from may be a stranger's.
  if (!earlier || earlier !== provedEmail) return;
  const { jobs } = tx.services;
  await jobs.enqueue(tx.db, ADDRESS_NOTICE_JOB, {
    to: earlier,
    locale,
    adminName: tx.caller.displayName,
  });
  tx.afterCommit(() => jobs.wake(ADDRESS_NOTICE_JOB));
}

export async function sendAddressNotice(
  { mailer }: Services,
  { to, locale, adminName }: AddressNotice,
): Promise<void> {
  const words = catalogOf(locale);
  try {
    await mailer.send({
      to,
      subject: word(words, phrase('mail.addressChanged.subject')),
      text: word(words, phrase('mail.addressChanged.text', { adminName })),
    });
  } catch (error) {
    // A closed mailbox is the usual reason for the change.
    if (!isMailboxRefused(error)) throw error;
  }
}
