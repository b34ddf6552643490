import {
  MAX_WALL_LINKS_OF_TEAM,
  type NewWallLink,
  type NewWallLinkBody,
  type Page,
  type WallLink,
} from '@frontline/core';
import { randomUUID } from 'node:crypto';
import type { Tables } from '../../platform/database/tables/index.ts';
import { refusal } from '../../platform/http/errors.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';
import {
  transact,
  type CallerScope,
  type CallerWrite,
  type Scope,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { lookUpPeople, type Directory } from '../directory/people.ts';
import { hashToken } from '../sessions/sessions.ts';
import { requireTeam } from './team.ts';
import { newWallToken } from './wallAccess.ts';

type LinkRow = Tables['wall_links'];

const MAX_TOKENS_OF_LINK = 10;

function toWallLink(row: LinkRow, people: Directory): WallLink {
  return {
    id: row.id,
    teamId: row.teamId,
    name: row.name,
    createdBy: people.person(row.createdBy),
    createdAt: row.createdAt,
    works: people.isActive(row.createdBy),
  };
}

function selectLinks({ db, orgId }: Scope) {
  return db.selectFrom('wall_links').selectAll().where('orgId', '=', orgId);
}

function findLink(scope: Scope, id: string): Promise<LinkRow | undefined> {
  return selectLinks(scope).where('id', '=', id).executeTakeFirst();
}

function findLinksOf(scope: Scope, teamId: string): Promise<LinkRow[]> {
  return selectLinks(scope)
    .where('teamId', '=', teamId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** The admins hear of it through their log. */
async function tellManagers(tx: CallerWrite): Promise<void> {
  const managers = await tx.db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', tx.orgId)
    .where('role', '=', 'manager')
    .execute();
  tx.publish(
    { type: 'admin' },
    managers.map(({ id }) => id),
  );
}

export async function listWallLinks(
  scope: CallerScope,
  teamId: string,
): Promise<Page<WallLink>> {
  await requireTeam(scope, teamId);
  const rows = await findLinksOf(scope, teamId);
  const people = await lookUpPeople(
    scope,
    rows.map(({ createdBy }) => createdBy),
  );
  return {
    items: rows.map((row) => toWallLink(row, people)),
    nextCursor: null,
  };
}

/** A repeat gives the same link with one more token, since only a hash of the first was kept. */
export function makeWallLink(
  scope: CallerScope,
  teamId: string,
  { id = randomUUID(), name = null }: NewWallLinkBody,
): Promise<NewWallLink> {
  return transact(scope, async (tx) => {
    const { db, orgId, caller, now, services } = tx;
    await lockOrganization(tx);
    const team = await requireTeam(tx, teamId);
    const earlier = await findLink(tx, id);
    if (earlier) {
      if (earlier.createdBy !== caller.id || earlier.teamId !== teamId)
        throw refusal('id_taken.wallLink');
      if (earlier.revokedAt) throw refusal('removed.wallLink');
    } else {
      if ((await findLinksOf(tx, teamId)).length >= MAX_WALL_LINKS_OF_TEAM)
        throw refusal('too_many_wall_links', { limit: MAX_WALL_LINKS_OF_TEAM });
      await recordAdminAction(tx, 'log.wallLinkMade', { team: team.name });
    }

    const token = newWallToken();
    const tokenHashes = [
      ...(earlier?.tokenHashes ?? []),
      hashToken(token),
    ].slice(-MAX_TOKENS_OF_LINK);
    const row = await db
      .insertInto('wall_links')
      .values({
        orgId,
        id,
        teamId,
        name,
        tokenHashes,
        createdBy: caller.id,
        createdAt: now.toISOString(),
      })
      .onConflict((repeat) =>
        repeat.columns(['orgId', 'id']).doUpdateSet({ name, tokenHashes }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await tellManagers(tx);
    return {
      ...toWallLink(row, await lookUpPeople(tx, [caller.id])),
      token,
      // A browser sends what follows the # to no server, in no request and no Referer.
      url: `${services.config.publicUrl}/wall?team=${teamId}#${token}`,
    };
  });
}

export function revokeWallLink(scope: CallerScope, id: string): Promise<void> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const link = await findLink(tx, id);
    if (!link) throw refusal('not_found.wallLink');
    if (link.revokedAt) return;
    await tx.db
      .updateTable('wall_links')
      .set({ revokedAt: tx.now.toISOString(), tokenHashes: [] })
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    const team = await requireTeam(tx, link.teamId);
    await recordAdminAction(tx, 'log.wallLinkRevoked', { team: team.name });
    await tellManagers(tx);
    // Goes out with the commit, as the end of any session does.
    tx.publish({ type: 'sessionsChanged' }, [id]);
  });
}
