import { scopeOf, transact, type Write } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { refoldNames } from '../accounts/people/refoldNames.ts';
import { recountTallies } from '../dashboard/tallies.ts';
import { refreshFlags } from '../idea/flags.ts';
import { lockIdeasAfter } from '../idea/lock.ts';
import { clearVocabulary, indexIdeas } from '../search/indexIdeas.ts';

/**
 * Raise this with any change to how the search index, the tallies, the queue flags or people's
 * search names are made. Its test fails until you do.
 */
export const DERIVED_VERSION = 2;

const BATCH = 500;
const BEFORE_ALL = '00000000-0000-0000-0000-000000000000';

/** Returns the id to go on from, or nothing at the end. */
async function rebuildBatch(
  tx: Write,
  afterId: string,
): Promise<string | undefined> {
  const ideas = await lockIdeasAfter(tx, afterId, BATCH);
  await refreshFlags(tx, ideas);
  await indexIdeas(tx, ideas);
  return ideas.at(-1)?.id;
}

/** Makes one organization's derived data again from its rows. Other instances may be writing meanwhile. */
export async function rebuildDerivedData(
  services: Services,
  orgId: string,
): Promise<void> {
  const scope = scopeOf(services, orgId);
  await transact(scope, refoldNames);
  await transact(scope, clearVocabulary);
  for (let next: string | undefined = BEFORE_ALL; next;) {
    const afterId: string = next;
    next = await transact(scope, (tx) => rebuildBatch(tx, afterId));
  }
  await transact(scope, recountTallies);
}

/** The version is stored last, so a start that is cut short leaves the work to the next one. */
export async function rebuildIfOutdated(services: Services): Promise<void> {
  const { system } = services.database;
  const stored = await system
    .selectFrom('derived_version')
    .select('version')
    .executeTakeFirst();
  if (stored?.version === DERIVED_VERSION) return;

  const organizations = await system
    .selectFrom('organizations')
    .select(['id', 'name'])
    .execute();
  for (const { id, name } of organizations) {
    services.log.info(`Rebuilding the search index and totals of ${name}`);
    await rebuildDerivedData(services, id);
  }
  const current = { version: DERIVED_VERSION };
  await system
    .insertInto('derived_version')
    .values(current)
    .onConflict((row) =>
      row.constraint('derived_version_pkey').doUpdateSet(current),
    )
    .execute();
}
