import { idSchema } from '@frontline/core';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { prepare, type Params } from '../../platform/database/prepare.ts';
import { refusal } from '../../platform/http/errors.ts';
import { scopeOf, type CallerScope } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';

/** No session's token has a dot. */
const PREFIX = 'wall.';

export function newWallToken(): string {
  return PREFIX + randomBytes(32).toString('base64url');
}

export function isWallToken(token: string): boolean {
  return token.startsWith(PREFIX);
}

// Its maker has seen the token, so a link must not outlast their own access.
const selectWorkingLinks = prepare(
  (db, params: Params<{ teamId: string; tokenHashes: string[] }>) =>
    db
      .selectFrom('wall_links')
      .innerJoin('users', (join) =>
        join
          .onRef('users.orgId', '=', 'wall_links.orgId')
          .onRef('users.id', '=', 'wall_links.createdBy'),
      )
      .innerJoin('organizations', 'organizations.id', 'wall_links.orgId')
      .select(['wall_links.id', 'wall_links.orgId', 'stallDays', 'tokenHashes'])
      .where('teamId', '=', params.teamId)
      .where(
        sql<boolean>`"revokedAt" is null and active and "tokenHashes" && ${params.tokenHashes}`,
      ),
);

/** Those of the tokens that open this team's board. */
export async function findWorkingTokens(
  { database }: Services,
  teamId: string,
  tokenHashes: string[],
): Promise<Set<string>> {
  const links = await selectWorkingLinks(database.system, {
    teamId,
    tokenHashes,
  });
  return new Set(links.flatMap((link) => link.tokenHashes));
}

/**
 * The scope of a wall screen. Its caller is nobody: it has the link's id, is in no team, and can
 * start no write. The link is read on every request, so no instance honours a revoked one.
 */
export async function scopeOfWall(
  services: Services,
  tokenHash: string,
  teamId: string,
): Promise<CallerScope> {
  const [link] = idSchema.safeParse(teamId).success
    ? await selectWorkingLinks(services.database.system, {
        teamId,
        tokenHashes: [tokenHash],
      })
    : [];
  if (!link) throw refusal('unauthenticated.wallLink');
  const { id, orgId, stallDays } = link;
  return {
    ...scopeOf(services, orgId),
    caller: {
      id,
      orgId,
      stallDays,
      tokenHash,
      role: 'member',
      teamIds: [],
      displayName: '',
    },
    recheckCaller: () => Promise.reject(refusal('unauthenticated.wallLink')),
  };
}
