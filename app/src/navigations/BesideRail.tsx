import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsSplit, useIsWide } from '../components/useIsWide';
import { useMe } from '../hooks/useMe';
import { colors, radii, spacing, tones } from '../theme';
import { ListPane } from './ListPane';
import { tabIcons, tabsOf } from './tabs';

type Props = { state: NavigationState; children: ReactNode };

function Rail({ state }: Pick<Props, 'state'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useMe();
  const navigation = useNavigation();
  const [tabs] = state.routes;
  const current = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Feed';
  return (
    <SafeAreaView role="navigation" edges={['top', 'left']} style={styles.rail}>
      {tabsOf(role).map((name) => {
        const isCurrent = name === current;
        const color = isCurrent ? colors.black : colors.textMuted;
        const params =
          name === 'Admin' && isCurrent
            ? { screen: 'AdminHome', pop: true }
            : undefined;
        return (
          <Touchable
            key={name}
            aria-label={t(`titles.${name}`)}
            aria-current={isCurrent ? 'page' : undefined}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Tabs', { screen: name, params }),
              )
            }
            style={[styles.item, isCurrent && styles.current]}
          >
            <Icon name={tabIcons[name]} size={26} color={color} />
            <Text variant="strong" color={color}>
              {t(`titles.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

/** In a wide window the tabs are a side rail. It stands outside the stack, so that no screen covers it. */
export function BesideRail({ state, children }: Props): ReactElement {
  return (
    <View style={styles.window}>
      {useIsWide() && <Rail state={state} />}
      {useIsSplit() && <ListPane state={state} />}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  rail: {
    minWidth: 220,
    gap: spacing.xs,
    padding: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.page,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  current: { backgroundColor: tones.action.tint },
});
