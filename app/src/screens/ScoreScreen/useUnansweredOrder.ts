import { useSavedText } from '../../hooks/useSavedFields';

export const orderFormId = (rewardId: string): string => `order:${rewardId}`;

/**
 * The id of an order for this reward whose reply never came. It stays on the device until
 * the person has seen what became of it, so that trying again cannot order twice.
 */
export function useUnansweredOrder(
  rewardId: string,
): ReturnType<typeof useSavedText> {
  return useSavedText(orderFormId(rewardId));
}
