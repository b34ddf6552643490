import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { lazy, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { useIsWide } from '../components/useIsWide';
import type { TabParams } from '../constants/routes';
import { useMe } from '../hooks/useMe';
import { FeedActions } from '../screens/FeedScreen/FeedActions';
import { FeedScreen } from '../screens/FeedScreen/FeedScreen';
import { ScoreScreen } from '../screens/ScoreScreen/ScoreScreen';
import { colors, fontFamily, typography } from '../theme';
import { ScreenHeader, screenLayout } from './screenOptions';
import { tabIcons, tabsOf } from './tabs';
import { useTabBarFit } from './useTabBarFit';

const ImpactScreen = lazy(async () => ({
  default: (await import('../screens/ImpactScreen/ImpactScreen')).ImpactScreen,
}));
const AdminNavigation = lazy(async () => ({
  default: (await import('./AdminNavigation')).AdminNavigation,
}));
const ProfileScreen = lazy(async () => ({
  default: (await import('../screens/ProfileScreen/ProfileScreen'))
    .ProfileScreen,
}));

const Tabs = createBottomTabNavigator<TabParams>();

const screens: Record<
  keyof TabParams,
  { component: ComponentType; options?: BottomTabNavigationOptions }
> = {
  Feed: {
    component: FeedScreen,
    options: { headerRight: () => <FeedActions /> },
  },
  Score: { component: ScoreScreen },
  Impact: { component: ImpactScreen },
  Admin: { component: AdminNavigation, options: { headerShown: false } },
  Profile: { component: ProfileScreen },
};

const tabOptions: BottomTabNavigationOptions = {
  tabBarActiveTintColor: colors.black,
  tabBarInactiveTintColor: colors.placeholder,
  tabBarLabelPosition: 'below-icon',
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: {
    ...typography.caption,
    ...(fontFamily && { fontFamily }),
  },
  header: ({ options, route }) => (
    <ScreenHeader
      screen={route.name}
      title={options.title ?? ''}
      actions={options.headerRight?.({ canGoBack: false })}
    />
  ),
};

export function TabNavigation(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe();
  const wide = useIsWide();
  const { ruler, optionsOf } = useTabBarFit(tabsOf(role));

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) =>
        !wide && (
          <View role="navigation">
            {ruler}
            <BottomTabBar {...props} />
          </View>
        )
      }
      screenLayout={screenLayout}
      screenOptions={({ route: { name } }) => ({
        ...tabOptions,
        ...optionsOf(name),
        title: t(`titles.${name}`),
        tabBarAccessibilityLabel: t(`titles.${name}`),
        tabBarIcon: ({ color }) => (
          <Icon name={tabIcons[name]} size={26} color={color} />
        ),
      })}
    >
      {tabsOf(role).map((name) => (
        <Tabs.Screen key={name} name={name} {...screens[name]} />
      ))}
    </Tabs.Navigator>
  );
}
