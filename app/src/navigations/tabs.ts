import { canAdminister, canSeeImpact, type Role } from '@frontline/core';
import type { IconName } from '../components/Icon';
import type { TabParams } from '../constants/routes';

type TabName = keyof TabParams;

export const tabIcons: Record<TabName, IconName> = {
  Feed: 'home',
  Score: 'award',
  Impact: 'trending-up',
  Admin: 'settings',
  Profile: 'user',
};

/** The tabs that this role has, in their order. */
export function tabsOf(role: Role): TabName[] {
  const isShown = {
    Feed: true,
    Score: true,
    Impact: canSeeImpact(role),
    Admin: canAdminister(role),
    Profile: true,
  };
  return (Object.keys(isShown) as TabName[]).filter((name) => isShown[name]);
}
