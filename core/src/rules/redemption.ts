import type { Unmet } from '../contract/common.ts';
import type { Reward } from '../contract/rewards.ts';
import { phrase, toUnmet } from '../words/phrase.ts';
import {
  sharedWords,
  type RulePhrase,
  type SharedCatalog,
} from '../words/shared.ts';

type Offer = Pick<Reward, 'cost' | 'stock' | 'active'>;

export function unmetOrderRules(reward: Offer, balance: number): RulePhrase[] {
  const unmet: RulePhrase[] = [];
  if (!reward.active) unmet.push(phrase('retired.reward'));
  if (reward.stock === 0) unmet.push(phrase('out_of_stock'));
  const missing = reward.cost - balance;
  if (missing > 0) unmet.push(phrase('too_few_points', { missing }));
  return unmet;
}

export function whyNotRedeemable(
  reward: Offer,
  balance: number,
  words: SharedCatalog = sharedWords(),
): Unmet[] {
  return unmetOrderRules(reward, balance).map((rule) => toUnmet(words, rule));
}
