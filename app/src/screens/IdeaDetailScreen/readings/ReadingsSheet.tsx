import type { Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FullScreen } from '../../../components/media/FullScreen';
import { Sheet } from '../../../components/Sheet';
import { ShowMore } from '../../../components/ShowMore';
import { Skeleton } from '../../../components/Skeleton';
import { formatReading } from '../../../helpers/readings';
import { ReadingRow } from './ReadingRow';
import { SeriesView } from './SeriesView';
import { CyclePlayer } from './study/CyclePlayer';
import {
  useReadingActions,
  useReadings,
  type ShownReading,
} from './useReadings';

type Props = { idea: Idea; unit?: string; onClose: () => void };

/** Every reading with who took it and when. One that was marked in a video plays its stretch. */
export function ReadingsSheet({ idea, unit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { readings, series, list } = useReadings(idea);
  const { withdraw, retry } = useReadingActions(idea);
  const [watchedId, setWatchedId] = useState<string>();
  const [withdrawing, setWithdrawing] = useState<ShownReading>();
  const videoOf = ({ clip }: ShownReading) =>
    idea.media.find(({ id }) => id === clip?.mediaId);
  const watched = readings.find(({ id }) => id === watchedId);
  const video = watched && videoOf(watched);
  const stopWatching = () => setWatchedId(undefined);

  return (
    <Sheet visible title={t('readings.title')} onClose={onClose}>
      <SeriesView series={series} readings={readings} firstUnit={unit} />
      {!list.items && !list.error && readings.length === 0 && <Skeleton />}
      <View>
        {readings.map((reading) => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            onWatch={videoOf(reading) && (() => setWatchedId(reading.id))}
            onWithdraw={() => setWithdrawing(reading)}
            onRetry={retry}
          />
        ))}
      </View>
      <ShowMore list={list} />
      {watched?.clip && video && (
        <FullScreen label={t('readings.watch')} onBack={stopWatching}>
          <CyclePlayer
            reading={watched}
            clip={watched.clip}
            video={video}
            onClose={stopWatching}
          />
        </FullScreen>
      )}
      {withdrawing && (
        <ConfirmSheet
          visible
          danger
          title={t('readings.withdrawTitle')}
          message={t('readings.withdrawMessage', {
            value: formatReading(withdrawing.value, withdrawing.unit),
          })}
          confirmLabel={t('readings.withdraw')}
          onConfirm={() => {
            withdraw(withdrawing.id);
            setWithdrawing(undefined);
          }}
          onClose={() => setWithdrawing(undefined)}
        />
      )}
    </Sheet>
  );
}
