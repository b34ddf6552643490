import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { BesideKeyboard, ShrinkingScroll } from './keyboard';
import { FullScreenBand } from './media/fullScreenBand';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';
import { Backdrop } from './Touchable';
import { useCloseOnLeave } from './useCloseOnLeave';
import { useIsWide } from './useIsWide';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** In place of `onClose` for the X, Back and a tap outside, which may be slips. */
  onDismiss?: () => void;
  /** Stays in view while the content scrolls. Usually a `ButtonRow`. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** Rises from the bottom on a phone, and is a centred dialog in a wide window. */
export function Sheet({
  visible,
  title,
  onClose,
  onDismiss = onClose,
  footer,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  // On a shared device, the name of whoever is signed in stays in view above a sheet.
  const headroom = use(FullScreenBand)
    ? sizes.header + sizes.touch
    : spacing.xl;
  useCloseOnLeave(visible ? onClose : undefined);
  if (!visible) return null;

  return (
    <Overlay fades label={title} onBack={onDismiss}>
      <BesideKeyboard
        style={[
          styles.scrim,
          wide && styles.centered,
          {
            paddingTop: insets.top + headroom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Rise
          style={[
            styles.sheet,
            wide && styles.dialog,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="x"
              label={t('common.close')}
              color={colors.textMuted}
              onPress={onDismiss}
            />
          </View>
          <ShrinkingScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ShrinkingScroll>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Rise>
        <Backdrop onPress={onDismiss} />
      </BesideKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center', paddingBottom: spacing.xl },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  dialog: { borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
