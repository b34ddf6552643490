import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { formatNumber } from '../../../../helpers/format';
import { spacing, tones } from '../../../../theme';
import { Pad } from './Pad';

type Props = { count: number; onChange: (count: number) => void };

export function Counter({ count, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.counter}>
      <View style={styles.pad}>
        <Pad
          repeats
          figure={formatNumber(count)}
          caption={t('readings.measure.tapToCount')}
          onPress={() => onChange(count + 1)}
        />
      </View>
      <IconButton
        repeats
        icon="minus"
        label={t('readings.measure.takeOneOff')}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
        style={styles.small}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  pad: { flex: 1 },
  small: { backgroundColor: tones.action.tint },
});
