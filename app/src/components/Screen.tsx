import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, readableColumn, spacing } from '../theme';
import { AboveKeyboard, FormScroll } from './keyboard';
import type { ScrollRef } from './keyboard.types';

type Props = {
  /** False when the content scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollRef>;
  children: ReactNode;
};

/** The page below the header, which the navigator draws. */
export function Screen({
  scroll = true,
  footer,
  scrollRef,
  children,
}: Props): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeAreaView role="main" edges={['left', 'right']} style={styles.page}>
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          clearance={(footer ? footerHeight : 0) + spacing.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
          {!footer && <SafeAreaView edges={['bottom']} />}
        </FormScroll>
      ) : (
        children
      )}
      {footer ? (
        <AboveKeyboard>
          <SafeAreaView edges={['bottom']} style={styles.footer}>
            <View
              style={styles.actions}
              onLayout={(event) =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
            >
              {footer}
            </View>
          </SafeAreaView>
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
