import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors, readableColumn, sizes, spacing } from '../theme';
import { AboveKeyboard, FormScroll } from './keyboard';
import type { ScrollRef } from './keyboard.types';
import { useIsWide } from './useIsWide';

type Props = {
  /** False when the content scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** For figures and tables, which use a wide window's width. */
  fullWidth?: boolean;
  scrollRef?: Ref<ScrollRef>;
  children: ReactNode;
};

/** The page below the header, which the navigator draws. */
export function Screen({
  scroll = true,
  footer,
  fullWidth,
  scrollRef,
  children,
}: Props): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  // Inside a tab, the tab bar already covers the home bar.
  const tabBar = use(BottomTabBarHeightContext);
  const tabBarHeight = useIsWide() ? 0 : tabBar;
  const homeBar = useSafeAreaInsets().bottom;
  const clearOfHomeBar = { paddingBottom: tabBarHeight ? 0 : homeBar };
  return (
    <SafeAreaView role="main" edges={['left', 'right']} style={styles.page}>
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          clearance={footer ? footerHeight + sizes.touch : sizes.belowField}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            fullWidth && styles.fullWidth,
          ]}
        >
          {children}
          {!footer && <View style={clearOfHomeBar} />}
        </FormScroll>
      ) : (
        children
      )}
      {footer ? (
        <AboveKeyboard below={tabBarHeight || homeBar}>
          <View style={[styles.footer, clearOfHomeBar]}>
            <View
              style={styles.actions}
              onLayout={(event) =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </View>
        </AboveKeyboard>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  fullWidth: { maxWidth: '100%' },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  actions: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
