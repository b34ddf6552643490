import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuler } from '../components/useRuler';
import type { TabParams } from '../constants/routes';
import { sizes, typography } from '../theme';

const BAR_HEIGHT = 60;
const ICON_BOX = 28;
/** What the navigator puts around a tab's content, and a pixel for rounding. */
const TAB_PADDING = 11;

type Tab = keyof TabParams;
type Fit = {
  ruler: ReactElement;
  optionsOf: (tab: Tab) => BottomTabNavigationOptions;
};

/**
 * A phone keeps its tab bar at one size, but a browser enlarges it with all other text. The bar
 * grows to match, and shows only its icons when the labels no longer fit whole.
 */
export function useTabBarFit(tabs: readonly Tab[]): Fit {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const { ruler, widths, lineHeight } = useRuler(
    tabs.map((tab) => t(`titles.${tab}`)),
    { variant: 'caption', allowFontScaling: false },
  );
  const needs = widths.map((each) => Math.max(sizes.touch, each + TAB_PADDING));
  const showsLabels = needs.reduce((sum, each) => sum + each) <= width;
  const zoom = Math.max(1, lineHeight / typography.caption.lineHeight);
  const icon = ICON_BOX * zoom;
  const content = icon + (showsLabels ? lineHeight : 0) + TAB_PADDING;

  return {
    ruler,
    optionsOf: (tab) => ({
      tabBarShowLabel: showsLabels,
      tabBarStyle: { height: Math.max(BAR_HEIGHT, content) + bottom },
      tabBarIconStyle: { width: icon, height: icon },
      tabBarItemStyle: showsLabels && { minWidth: needs[tabs.indexOf(tab)] },
    }),
  };
}
