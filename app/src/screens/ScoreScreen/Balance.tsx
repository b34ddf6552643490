import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatNumber } from '../../helpers/format';
import { colors, radii, spacing, tones, typography } from '../../theme';

type Props = { points: number };

export function Balance({ points }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="label">{t('score.balance')}</Text>
        <Text testID="balance" style={styles.figure}>
          {formatNumber(points)}{' '}
          <Text variant="title">{t('score.unit', { count: points })}</Text>
        </Text>
      </View>
      <Icon name="award" size={48} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.action.tint,
  },
  words: { flex: 1 },
  figure: { ...typography.welcome, color: colors.indigo },
});
