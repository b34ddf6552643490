import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, readableColumn, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Mark } from './Mark';
import { Text } from './Text';

type Props = {
  title: string;
  /** Puts a back button in the place of the mark. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Heads a list beside the page, so it is not the page's banner. */
  inPane?: boolean;
  /** The screen uses the window's whole width. */
  fullWidth?: boolean;
};

export function Header({
  title,
  onBack,
  actions,
  inPane,
  fullWidth,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView
      role={inPane ? undefined : 'banner'}
      edges={['top', 'left', 'right']}
      style={styles.band}
    >
      <View style={[styles.row, !fullWidth && readableColumn]}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={colors.onDark}
            onPress={onBack}
          />
        ) : (
          <View style={styles.mark}>
            <Mark size={34} />
          </View>
        )}
        <Text
          variant="heading"
          color={colors.onDark}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
    </SafeAreaView>
  );
}

/** Continues the band of a list's header, over the page that has nothing open yet. */
export function BlankHeader(): ReactElement {
  return (
    <SafeAreaView edges={['top']} style={styles.band}>
      <View style={styles.row} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.indigo },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  mark: { width: sizes.touch, alignItems: 'center' },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
