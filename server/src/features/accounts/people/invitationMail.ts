import { phrase, word, type Language } from '@frontline/core';
import { catalogOf } from '@frontline/core/catalog';
import { sql } from 'kysely';
import type { Job } from '../../../platform/jobs.ts';
import { isMailboxRefused } from '../../../platform/mail.ts';
import {
  scopeOf,
  transact,
  type Scope,
  type Write,
} from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { getOrganization } from '../../directory/organizations.ts';

interface Invitation {
  orgId: string;
  userId: string;
  /** Where it was meant to go. A job without one goes to the account's address. */
  email?: string;
  /** Null for an organization's first admin. */
  inviterName: string | null;
  /** Their language is used for someone who has none yet. */
  inviterId?: string;
}

// Keeps trying for about two days.
export const INVITATION_JOB: Job<Invitation> = {
  name: 'invitation-mail',
  options: {
    retryLimit: 50,
    retryDelay: 10,
    retryBackoff: true,
    retryDelayMax: 3600,
  },
};

export async function queueInvitations(
  tx: Write,
  people: { id: string; email: string | null }[],
  inviter: { id: string; displayName: string } | null,
): Promise<void> {
  const { jobs } = tx.services;
  const addressed = people.flatMap(({ id, email }) =>
    email ? [{ id, email }] : [],
  );
  if (addressed.length === 0) return;
  await tx.db
    .updateTable('users')
    .set({ invitationUnsent: false })
    .where('orgId', '=', tx.orgId)
    .where('id', '=', sql<string>`any(${addressed.map(({ id }) => id)})`)
    .where('invitationUnsent', '=', true)
    .execute();
  await jobs.enqueueMany(
    tx.db,
    INVITATION_JOB,
    addressed.map(({ id, email }, place) => ({
      data: {
        orgId: tx.orgId,
        userId: id,
        email,
        inviterName: inviter?.displayName ?? null,
        inviterId: inviter?.id,
      },
      // Lists take turns, so nobody's single invitation waits behind a thousand.
      priority: -place,
    })),
  );
  tx.afterCommit(() => jobs.wake(INVITATION_JOB));
}

function recordRefusal(scope: Scope, id: string, email: string): Promise<void> {
  return transact(scope, async (tx) => {
    await tx.db
      .updateTable('users')
      .set({ invitationRefused: true })
      .where((eb) => eb.and({ orgId: tx.orgId, id, email }))
      .where('firstSignedInAt', 'is', null)
      .execute();
    tx.publish({ type: 'peopleChanged' }, [id]);
  });
}

export async function sendInvitation(
  services: Services,
  { orgId, userId, email, inviterName, inviterId }: Invitation,
): Promise<void> {
  const scope = scopeOf(services, orgId);
  const person = await scope.db
    .selectFrom('users')
    .select('email')
    .select(
      sql<Language | null>`coalesce(locale, (select locale from users where "orgId" = ${orgId} and id = ${inviterId ?? null}))`.as(
        'locale',
      ),
    )
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .where('active', '=', true)
    .where('firstSignedInAt', 'is', null)
    .executeTakeFirst();
  // A corrected address has a job of its own.
  if (!person?.email || (email && email !== person.email)) return;
  const { name } = await getOrganization(scope);
  const words = catalogOf(person.locale);
  const mail = {
    to: person.email,
    subject: word(words, phrase('mail.invitation.subject')),
    text: word(
      words,
      phrase('mail.invitation.text', {
        inviterName,
        orgName: name,
        email: person.email,
        url: `${services.config.publicUrl}/app`,
      }),
    ),
  };
  try {
    await services.mailer.send(mail);
  } catch (error) {
    if (!isMailboxRefused(error)) throw error;
    services.log.warn(
      { err: error, orgId, userId },
      'The mail server refused a mailbox, so its invitation is not sent again',
    );
    await recordRefusal(scope, userId, person.email);
  }
}
