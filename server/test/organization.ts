import { randomUUID } from 'node:crypto';
import type { Role } from '@frontline/core';
import { createSession } from '../src/features/sessions/sessions.ts';
import { refreshVotingScope } from '../src/features/idea/flags.ts';
import { addPerson } from '../src/features/accounts/people/addPerson.ts';
import type { Api } from '../src/platform/http/api.ts';
import { scopeOf, transact } from '../src/platform/scope.ts';
import { createClient } from './client.ts';

export type TestOrganization = Awaited<
  ReturnType<typeof createTestOrganization>
>;
export type TestPerson = Awaited<ReturnType<TestOrganization['addPerson']>>;

/** An organization with only its General team, made without going through sign-in. */
export async function createTestOrganization(
  app: Api,
  { hourlyCost = 25 } = {},
) {
  const { services } = app;
  const { system } = services.database;
  const orgId = randomUUID();
  const domain = `plant-${orgId.slice(0, 8)}.test`;
  const createdAt = services.clock.now().toISOString();
  await system
    .insertInto('organizations')
    .values({
      id: orgId,
      name: 'Test Plant',
      currency: 'EUR',
      hourlyCost,
      createdAt,
    })
    .execute();
  await system
    .insertInto('organization_domains')
    .values({ orgId, domain })
    .execute();

  async function addTeam(name: string, isGeneral = false) {
    const id = randomUUID();
    await system
      .insertInto('teams')
      .values({ orgId, id, name, isGeneral })
      .execute();
    return id;
  }
  const generalTeamId = await addTeam('General', true);
  let headcount = 0;

  return {
    id: orgId,
    domain,
    generalTeamId,
    addTeam: (name: string) => addTeam(name),
    scope: () => scopeOf(services, orgId),

    async addPerson(
      displayName: string,
      {
        role = 'member' as Role,
        teamIds = [generalTeamId],
        signedIn = true,
      } = {},
    ) {
      const email = `person${++headcount}@${domain}`;
      return transact(scopeOf(services, orgId), async (tx) => {
        const id = await addPerson(tx, { email, displayName, role, teamIds });
        if (signedIn)
          await tx.db
            .updateTable('users')
            .set({ firstSignedInAt: createdAt, provedEmail: email })
            .where('id', '=', id)
            .execute();
        await refreshVotingScope(tx, teamIds);
        const token = await createSession(tx, id);
        return { id, email, displayName, token, ...createClient(app, token) };
      });
    },
  };
}
