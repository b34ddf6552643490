import { grouped, plural } from './format.ts';
import { mediaLimits } from './mediaLimits.ts';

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
    'Peers confirmed the trial, its result and its Before and After, so they cannot change',
  team_locked: 'The team cannot change after Relate',
  own_idea:
    'You cannot vote on an idea that you are on or have earned points from',
  other_team: 'Voting on this idea is open to its own team',

  'retired.reward': 'This reward is no longer offered',
  out_of_stock: 'Out of stock',
  too_few_points: ({ missing }: { missing: number }) =>
    `You need ${grouped(missing)} more ${plural(missing, 'point')}`,

  ...mediaLimits,
};
