import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { formatDateTime } from '../../../helpers/format';
import { formatReading } from '../../../helpers/readings';
import { colors } from '../../../theme';
import type { ShownReading } from './useReadings';

const ICONS: Record<ShownReading['method'], IconName> = {
  counter: 'hash',
  stopwatch: 'watch',
  typed: 'edit-3',
  video: 'video-off',
};

type Props = {
  reading: ShownReading;
  /** For a cycle whose video is still there. */
  onWatch: (() => void) | undefined;
  onWithdraw: () => void;
  onRetry: () => void;
};

export function ReadingRow({
  reading,
  onWatch,
  onWithdraw,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { phase, method, standing, unsent } = reading;
  const value = formatReading(reading.value, reading.unit);
  const lines = [
    t('readings.chart.whoAndWhen', {
      name: reading.takenBy.displayName,
      time: formatDateTime(reading.takenAt),
    }),
    method === 'video' &&
      t(onWatch ? 'readings.watch' : 'readings.videoRemoved'),
    standing !== 'counts' && t(`readings.standing.${standing}`),
    unsent && (unsent.refusal ?? t('readings.waiting')),
  ];
  const tone = phase === 'after' ? 'action' : 'neutral';

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <ListRow
          icon={
            unsent?.refusal ? 'alert-circle' : onWatch ? 'play' : ICONS[method]
          }
          tone={unsent?.refusal ? 'danger' : tone}
          title={t('readings.chart.point', {
            phase: t(`readings.phases.${phase}`),
            value,
          })}
          subtitle={lines.filter(Boolean).join('\n')}
          trailing={reading.canWithdraw ? null : undefined}
          onPress={onWatch}
        />
      </View>
      {unsent?.refusal ? (
        <IconButton
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={onRetry}
        />
      ) : null}
      {reading.canWithdraw && (
        <IconButton
          icon="trash-2"
          label={t('readings.withdrawReading', { value })}
          color={colors.textMuted}
          onPress={onWithdraw}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
});
