import {
  CYCLE_STEPS,
  isOfRejectedAttempt,
  type PairState,
  settlePair,
  type StepFile,
} from '@frontline/core';
import { sql } from 'kysely';
import type { Scope } from '../../platform/scope.ts';
import type { IdeaRow } from './queries.ts';

interface Picture extends StepFile {
  thumbnailKey: string | null;
  blurhash: string | null;
}

type PictureColumns = Pick<
  IdeaRow,
  | 'beforeMediaId'
  | 'afterMediaId'
  | 'chosenPair'
  | 'beforeKey'
  | 'afterKey'
  | 'coverKey'
  | 'coverBlurhash'
>;

/** The files of an idea's steps, step by step and in the order that they were picked. */
export function listStepFiles(
  { db, orgId }: Scope,
  ideaId: string,
): Promise<Picture[]> {
  return db
    .selectFrom('media')
    .select(['id', 'step', 'kind', 'round', 'thumbnailKey', 'blurhash'])
    .where('orgId', '=', orgId)
    .where('ideaId', '=', ideaId)
    .where('parentId', 'is', null)
    .orderBy(sql`array_position(${CYCLE_STEPS}::text[], step)`)
    .orderBy('position')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The pair, and the card's cover: a photo rather than a poster, Before first, and never a rejected attempt's. */
export function picturesOf(idea: PairState, files: Picture[]): PictureColumns {
  const pair = settlePair(idea, files);
  const before = files.find(({ id }) => id === pair.beforeMediaId);
  const after = files.find(({ id }) => id === pair.afterMediaId);
  const covers = [
    before,
    ...files.filter((file) => !isOfRejectedAttempt(file, idea)),
  ].filter((file) => file?.thumbnailKey);
  const cover = covers.find((file) => file?.kind === 'photo') ?? covers[0];
  return {
    ...pair,
    beforeKey: before?.thumbnailKey ?? null,
    afterKey: after?.thumbnailKey ?? null,
    coverKey: cover?.thumbnailKey ?? null,
    coverBlurhash: cover?.blurhash ?? null,
  };
}

/** What the locked idea stores about its pictures. Save it after any change to its files. */
export async function findPictureColumns(
  scope: Scope,
  ideaId: string,
): Promise<PictureColumns> {
  const idea = await scope.db
    .selectFrom('ideas')
    .select([
      'beforeMediaId',
      'afterMediaId',
      'chosenPair',
      'rejectedRound',
      'confirmerIds',
    ])
    .where('orgId', '=', scope.orgId)
    .where('id', '=', ideaId)
    .executeTakeFirstOrThrow();
  return picturesOf(idea, await listStepFiles(scope, ideaId));
}
