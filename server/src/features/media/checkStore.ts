import { join } from 'node:path';
import type { Db } from '../../platform/database/index.ts';
import type { Place } from '../../platform/storage/installation.ts';
import type { Store } from '../../platform/storage/ownership.ts';
import { compareFiles } from './compareFiles.ts';

export function describeStore({ s3, dataDir }: Place): string {
  return s3 ? `the bucket ${s3.bucket}` : join(dataDir, 'media');
}

/** What the operator must hear about the store, if anything. */
export async function checkStore(
  system: Db,
  store: Store,
  place: Place,
): Promise<string[]> {
  const problems: string[] = [];
  const where = describeStore(place);
  if (!(await store.isOurs())) {
    const owner = await store.owner();
    problems.push(
      `Nothing will be deleted from ${where}, which ${owner ? `belongs to another installation (${owner})` : 'may belong to another installation'}. That is right for a drill, but the owner's sweep deletes what is uploaded here. If this is the real site, run: frontline take-over`,
    );
  }
  const { named, missing } = await compareFiles(system, store);
  if (missing > 0) {
    problems.push(
      `${missing} of ${named} files are missing from ${where}, so some photos and videos will not open.`,
    );
  }
  return problems;
}
