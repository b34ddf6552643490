import { grouped, plural } from './format.ts';

interface PastLimit {
  kind: 'photo' | 'video';
  max: number;
  actual: number;
}

/** What `rules/` finds unmet. A key, up to its first dot, is the `code` that the API gives. */
export const rules = {
  'relateText.missing': 'Describe the problem',
  'experimentText.missing': 'Describe the trial',
  'experimentDate.missing': 'Give the date of the trial',
  'confirmations.missing': ({ count }: { count: number }) =>
    `${count} confirmations are needed`,
  'verifyResult.missing': 'Record the result',
  'reviewText.missing': 'Write down what you learned',
  'moraleImpact.missing': 'Rate the effect on morale',
  'customerImpact.missing': 'Rate the effect on customers',

  evidence_locked:
    'Peers confirmed the trial and its result, so they cannot change',
  team_locked: 'The team cannot change after Relate',
  own_idea:
    'You cannot vote on an idea that you are on or have earned points from',
  other_team: 'Voting on this idea is open to its own team',

  'retired.reward': 'This reward is no longer offered',
  out_of_stock: 'Out of stock',
  too_few_points: ({ missing }: { missing: number }) =>
    `You need ${grouped(missing)} more ${plural(missing, 'point')}`,

  'media_limit.megabytes': ({ kind, max, actual }: PastLimit) =>
    `A ${kind} can be at most ${max} MB. This one is ${actual} MB.`,
  'media_limit.seconds': ({ max, actual }: Omit<PastLimit, 'kind'>) =>
    `A video can be at most ${max} s long. This one is ${actual} s.`,
  'media_limit.megapixels': ({ kind, max, actual }: PastLimit) =>
    `A ${kind} can have at most ${max} megapixels. This one has ${actual}.`,
};
