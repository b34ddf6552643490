import type { Clip, Media } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeedButton } from '../../../../components/media/playback/Controls';
import { StoredVideo } from '../../../../components/media/playback/StoredVideo';
import { BottomBar, TopBar } from '../../../../components/media/Stage';
import { Text } from '../../../../components/Text';
import { describeOrigin } from '../../../../helpers/media/provenance';
import { formatReading, formatStopwatch } from '../../../../helpers/readings';
import { colors, readableColumn, spacing } from '../../../../theme';
import type { ShownReading } from '../useReadings';
import { Clock } from './Clock';

type Props = {
  reading: ShownReading;
  clip: Clip;
  video: Media;
  onClose: () => void;
};

/** Plays exactly the stretch of a video that a reading was marked in. */
export function CyclePlayer({
  reading,
  clip,
  video,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopBar
        onClose={onClose}
        title={t('readings.chart.point', {
          phase: t(`readings.phases.${reading.phase}`),
          value: formatReading(reading.value, reading.unit),
        })}
      />
      <StoredVideo
        item={video}
        range={clip}
        above={(playback) => (
          <View style={styles.clock}>
            <Clock seconds={playback.time - clip.start} />
            <SpeedButton {...playback} />
          </View>
        )}
      />
      <BottomBar>
        <Text variant="meta" color={colors.onDarkMuted} centered>
          {t('study.stretch', {
            start: formatStopwatch(clip.start),
            end: formatStopwatch(clip.end),
          })}
          {'\n'}
          {describeOrigin(video)}
        </Text>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  clock: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
