import { StyleSheet } from 'react-native';
import { colors, readableColumn, shadow, sizes, spacing } from '../../theme';

/** Lets the last card scroll clear of the floating buttons. */
export const FLOATING_SPACE = sizes.floating + 2 * spacing.lg;

export const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  floating: {
    ...readableColumn,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  support: { alignSelf: 'flex-start' },
  camera: {
    ...shadow,
    width: sizes.floating,
    height: sizes.floating,
    backgroundColor: colors.page,
  },
});
