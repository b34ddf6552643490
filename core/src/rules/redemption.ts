import type { Unmet } from '../contract/common.ts';
import type { Reward } from '../contract/rewards.ts';

export function whyNotRedeemable(
  reward: Pick<Reward, 'cost' | 'stock' | 'active'>,
  balance: number,
): Unmet[] {
  const unmet: Unmet[] = [];
  if (!reward.active)
    unmet.push({
      code: 'retired',
      message: 'This reward is no longer offered',
    });
  if (reward.stock === 0)
    unmet.push({ code: 'out_of_stock', message: 'Out of stock' });
  const missing = reward.cost - balance;
  if (missing > 0) {
    unmet.push({
      code: 'too_few_points',
      message: `You need ${missing.toLocaleString('en')} more ${missing === 1 ? 'point' : 'points'}`,
    });
  }
  return unmet;
}
