import type { Scope } from '../../platform/scope.ts';
import type { IdeaColumns } from './row.ts';

/** What the idea's card shows: its first photo, or else its first video's poster. */
export async function findPictureColumns(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<IdeaColumns> {
  const cover = await db
    .selectFrom('media')
    .select(['thumbnailKey', 'blurhash'])
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .where('parentId', 'is', null)
    .where('thumbnailKey', 'is not', null)
    .orderBy('kind')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return {
    coverKey: cover?.thumbnailKey ?? null,
    coverBlurhash: cover?.blurhash ?? null,
  };
}
