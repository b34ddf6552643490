import { canSeeImpact } from '@frontline/core';
import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { lazy, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import type { TabParams } from '../constants/routes';
import { useMe } from '../hooks/useMe';
import { FeedActions } from '../screens/FeedScreen/FeedActions';
import { FeedScreen } from '../screens/FeedScreen/FeedScreen';
import { ScoreScreen } from '../screens/ScoreScreen/ScoreScreen';
import {
  colors,
  fontFamily,
  sizes,
  spacing,
  tones,
  typography,
} from '../theme';
import { ScreenHeader, screenLayout } from './screenOptions';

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

const BAR_HEIGHT = 60;
const labelFont = fontFamily ? { fontFamily } : {};

const icons: Record<keyof TabParams, IconName> = {
  Feed: 'home',
  Score: 'award',
  Impact: 'trending-up',
  Admin: 'settings',
  Profile: 'user',
};

const tabOptions: BottomTabNavigationOptions = {
  tabBarActiveTintColor: colors.black,
  tabBarInactiveTintColor: colors.placeholder,
  header: ({ options }) => (
    <ScreenHeader
      title={options.title ?? ''}
      actions={options.headerRight?.({ canGoBack: false })}
    />
  ),
};

const sideRail: BottomTabNavigationOptions = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarLabelPosition: 'beside-icon',
  tabBarActiveBackgroundColor: tones.action.tint,
  tabBarLabelStyle: { ...typography.strong, ...labelFont },
  tabBarStyle: { minWidth: 220, paddingTop: spacing.md },
};

const bottomBar = (homeBar: number): BottomTabNavigationOptions => ({
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { ...typography.caption, ...labelFont },
  tabBarStyle: { height: BAR_HEIGHT + homeBar },
});

export function TabNavigation(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe();
  const wide = useWindowDimensions().width >= sizes.wide;
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => (
        <View
          role="navigation"
          style={{ flexDirection: wide ? 'row' : 'column' }}
        >
          <BottomTabBar {...props} />
        </View>
      )}
      screenLayout={screenLayout}
      screenOptions={({ route: { name } }) => ({
        ...tabOptions,
        ...(wide ? sideRail : bottomBar(bottom)),
        title: t(`titles.${name}`),
        tabBarAccessibilityLabel: t(`titles.${name}`),
        tabBarIcon: ({ color }) => (
          <Icon name={icons[name]} size={26} color={color} />
        ),
      })}
    >
      <Tabs.Screen
        name="Feed"
        component={FeedScreen}
        options={{ headerRight: () => <FeedActions /> }}
      />
      <Tabs.Screen
        name="Score"
        component={ScoreScreen}
        options={{ tabBarLabel: wide ? undefined : t('titles.scoreTab') }}
      />
      {canSeeImpact(role) && (
        <Tabs.Screen name="Impact" component={ImpactScreen} />
      )}
      {role === 'admin' && (
        <Tabs.Screen
          name="Admin"
          component={AdminNavigation}
          options={{ headerShown: false }}
        />
      )}
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
