import { requireMigrations } from '../backup/catalog.ts';
import { checkStore, describeStore } from '../features/media/checkStore.ts';
import { openStore } from '../platform/storage/ownership.ts';
import { existingPlace, withDatabase } from './siteData.ts';

export async function takeOver(options: { data: string }): Promise<void> {
  const place = existingPlace(options.data);
  const problems = await withDatabase(place, async (system) => {
    await requireMigrations(system);
    const store = await openStore(system, place);
    await store.takeOver();
    return checkStore(system, store, place);
  });
  console.log(
    `This installation now owns ${describeStore(place)}. Each night it deletes the files there that its rows do not name.`,
  );
  for (const problem of problems) console.error(problem);
}
