import type { Idea } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { spacing } from '../../../theme';
import { SeriesView } from './SeriesView';
import { MeasureSheet, preloadTools, ReadingsSheet } from './toolsChunk';
import { useMeasuring } from './useMeasuring';
import { useReadings } from './useReadings';

type Props = { idea: Idea };

/** One quiet row until the idea has readings, and their means and chart from then on. */
export function ReadingsPanel({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState<'measure' | 'list'>();
  const { readings, series, list } = useReadings(idea);
  const [{ count, startedAt }] = useMeasuring(idea);
  const { canLog, total } = idea.readings;
  const isUsed = readings.length > 0 || (total > 0 && !list.items);
  const unsent = readings.flatMap((reading) => reading.unsent ?? []);
  const refusal = unsent.find((one) => one.refusal !== null)?.refusal;
  const running =
    startedAt > 0
      ? t('readings.running.stopwatch')
      : count > 0 && t('readings.running.counter', { count });
  const sheet = { idea, onClose: () => setOpen(undefined) };

  useEffect(() => {
    if (canLog || isUsed) preloadTools();
  }, [canLog, isUsed]);

  return (
    <>
      {!isUsed && canLog && (
        <Panel style={styles.quiet}>
          <ListRow
            icon="activity"
            title={t(running ? 'readings.resume' : 'readings.start')}
            subtitle={running || t('readings.startHint')}
            onPress={() => setOpen('measure')}
          />
        </Panel>
      )}
      {isUsed && (
        <Panel testID="readings" title={t('readings.title')}>
          <SeriesView series={series} readings={readings} />
          {refusal ? (
            <Banner
              tone="danger"
              icon="alert-circle"
              title={t('sync.readingParked')}
              message={refusal}
              action={{ label: t('sync.open'), onPress: () => setOpen('list') }}
            />
          ) : null}
          {!online && !refusal && unsent.length > 0 && (
            <Text variant="meta">
              {t('readings.unsent', { count: unsent.length })}
            </Text>
          )}
          {canLog && running ? <Text variant="label">{running}</Text> : null}
          <ButtonRow>
            <Button
              variant="quiet"
              label={t('readings.all')}
              onPress={() => setOpen('list')}
            />
            {canLog && (
              <Button
                variant="secondary"
                label={t(running ? 'readings.resume' : 'readings.add')}
                onPress={() => setOpen('measure')}
              />
            )}
          </ButtonRow>
        </Panel>
      )}
      {open === 'measure' && <MeasureSheet {...sheet} />}
      {open === 'list' && <ReadingsSheet {...sheet} />}
    </>
  );
}

const styles = StyleSheet.create({ quiet: { paddingVertical: spacing.xs } });
