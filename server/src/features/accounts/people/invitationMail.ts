import { phrase, word } from '@frontline/core';
import { english } from '@frontline/core/catalog';
import type { Job } from '../../../platform/jobs.ts';
import { scopeOf, type Write } from '../../../platform/scope.ts';
import type { Services } from '../../../platform/services.ts';
import { getOrganization } from '../../directory/organizations.ts';

interface Invitation {
  orgId: string;
  userId: string;
  /** Null for an organization's first admin. */
  inviterName: string | null;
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
  people: { id: string }[],
  inviterName: string | null,
): Promise<void> {
  const { jobs } = tx.services;
  for (const { id } of people)
    await jobs.enqueue(tx.db, INVITATION_JOB, {
      orgId: tx.orgId,
      userId: id,
      inviterName,
    });
  tx.afterCommit(() => jobs.wake(INVITATION_JOB));
}

export async function sendInvitation(
  services: Services,
  { orgId, userId, inviterName }: Invitation,
): Promise<void> {
  const scope = scopeOf(services, orgId);
  const person = await scope.db
    .selectFrom('users')
    .select('email')
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .where('active', '=', true)
    .where('firstSignedInAt', 'is', null)
    .executeTakeFirst();
  if (!person) return;
  const { name } = await getOrganization(scope);
  await services.mailer.send({
    to: person.email,
    subject: word(english, phrase('mail.invitation.subject')),
    text: word(
      english,
      phrase('mail.invitation.text', {
        inviterName,
        orgName: name,
        email: person.email,
        url: `${services.config.publicUrl}/app`,
      }),
    ),
  });
}
