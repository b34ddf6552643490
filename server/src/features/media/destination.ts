import {
  type CycleStep,
  isCycleStep,
  isOnIdea,
  type Media,
  MEDIA_LIMITS,
  type MediaParent,
  stepsOpenToMedia,
  type UploadFields,
} from '@frontline/core';
import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope, Scope } from '../../platform/scope.ts';
import { findIdea, type IdeaRow, refuseIfArchived } from '../idea/queries.ts';
import { refuseIfRemovedId } from '../idea/removals.ts';
import { findMediaRow, type MediaRow, presentMedia } from './queries.ts';

/** Where an upload says that it belongs. */
export type Destination =
  | ({ ideaId: string } & Pick<UploadFields, 'step' | 'round'>)
  | { parent: MediaParent };

/** Where a file is kept on its idea. */
export type Place = Pick<
  MediaRow,
  'step' | 'round' | 'parentType' | 'parentId'
>;

interface ParentRow {
  ideaId: string;
  authorId: string;
  isErased?: boolean;
  round?: number;
}

async function findParent(
  { db, orgId }: Scope,
  { type, id }: MediaParent,
): Promise<ParentRow> {
  const key = { orgId, id };
  const parent = await {
    comment: () =>
      db
        .selectFrom('comments')
        .select(['ideaId', 'authorId'])
        .select((row) =>
          row
            .or([
              row('deleted', '=', true),
              row('removedReason', 'is not', null),
            ])
            .$castTo<boolean>()
            .as('isErased'),
        )
        .where((row) => row.and(key))
        .executeTakeFirst(),
    vote: () =>
      db
        .selectFrom('votes')
        .select(['ideaId', 'verifierId as authorId', 'round'])
        .where((row) => row.and(key))
        .executeTakeFirst(),
    check: () =>
      db
        .selectFrom('checks')
        .select(['ideaId', 'authorId'])
        .where((row) => row.and(key))
        .executeTakeFirst(),
  }[type]();
  if (!parent) throw refusal('not_found.parent');
  return parent;
}

export async function findIdeaOf(
  scope: CallerScope,
  destination: Destination,
): Promise<IdeaRow> {
  const { ideaId } =
    'parent' in destination
      ? await findParent(scope, destination.parent)
      : destination;
  return findIdea(scope, ideaId);
}

/** What an upload with this id gave when the caller sent it before. */
export async function findEarlierResult(
  scope: CallerScope,
  idea: IdeaRow,
  id: string,
): Promise<Media | undefined> {
  const row = await findMediaRow(scope, id);
  if (!row) return undefined;
  if (row.ideaId !== idea.id || row.uploadedBy !== scope.caller.id)
    throw refusal('id_taken.upload');
  return presentMedia(scope, idea, row);
}

export function refuseUnlessOpenToFiles(
  { caller }: CallerScope,
  idea: IdeaRow,
): void {
  if (!isOnIdea(caller.id, idea)) throw refusal('forbidden.addMedia');
  refuseIfArchived(idea);
}

function placeOnStep(
  scope: CallerScope,
  idea: IdeaRow,
  { step: named, round = idea.round }: Pick<UploadFields, 'step' | 'round'>,
): Place {
  const step = named === 'draft' ? 'relate' : named;
  refuseUnlessOpenToFiles(scope, idea);
  // A reject takes the idea back a step, which must not lose a file that was on its way.
  const reached = round < idea.round ? stepsOpenToMedia('verify') : [];
  if (![...stepsOpenToMedia(idea.step), ...reached].includes(step))
    throw refusal('step_not_reached');
  return {
    step,
    round: Math.min(round, idea.round),
    parentType: null,
    parentId: null,
  };
}

function latestStepOf({ step }: IdeaRow): CycleStep {
  if (isCycleStep(step)) return step;
  return step === 'draft' ? 'relate' : 'review';
}

async function placeOnParent(
  scope: CallerScope,
  idea: IdeaRow,
  parent: MediaParent,
): Promise<Place> {
  const { authorId, isErased, round } = await findParent(scope, parent);
  if (authorId !== scope.caller.id) throw refusal('forbidden.addToParent');
  if (isErased) throw refusal('removed');
  refuseIfArchived(idea);
  return {
    step: parent.type === 'vote' ? 'verify' : latestStepOf(idea),
    round: round ?? idea.round,
    parentType: parent.type,
    parentId: parent.id,
  };
}

/** Refuses a new file that the caller may not put there, or that finds no room. */
export async function findPlace(
  scope: CallerScope,
  idea: IdeaRow,
  destination: Destination,
  id: string,
): Promise<Place> {
  await refuseIfRemovedId(scope, id);
  const place =
    'parent' in destination
      ? await placeOnParent(scope, idea, destination.parent)
      : placeOnStep(scope, idea, destination);

  const ofIdea = scope.db
    .selectFrom('media')
    .select('id')
    .where('orgId', '=', scope.orgId)
    .where('ideaId', '=', idea.id);
  const neighbours = await (
    place.parentId
      ? ofIdea.where('parentId', '=', place.parentId)
      : ofIdea.where('parentId', 'is', null).where('step', '=', place.step)
  ).execute();
  if (neighbours.length >= MEDIA_LIMITS.perStep) {
    throw refusal(place.parentId ? 'step_full.parent' : 'step_full', {
      limit: MEDIA_LIMITS.perStep,
    });
  }
  return place;
}

/** Refuses a file before its bytes are looked at. Gives the first result for one that is sent again. */
export async function checkDestination(
  scope: CallerScope,
  destination: Destination,
  id: string,
): Promise<Media | undefined> {
  const idea = await findIdeaOf(scope, destination);
  const earlier = await findEarlierResult(scope, idea, id);
  if (!earlier) await findPlace(scope, idea, destination, id);
  return earlier;
}
