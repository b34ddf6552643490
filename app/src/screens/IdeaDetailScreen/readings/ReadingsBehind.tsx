import {
  countOf,
  differsFromMeans,
  PHASES,
  seriesBehind,
  type Idea,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatMean } from '../../../helpers/readings';
import { colors } from '../../../theme';
import { CompareVideosButton } from './CompareVideosButton';
import { ReadingsSheet } from './toolsChunk';

type Props = { idea: Idea };

/** How many readings, days and people stand behind a result. It opens them. */
export function ReadingsBehind({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { measurement } = idea;
  const series = seriesBehind(idea.readings.series, measurement?.unit);
  const unmeasured = PHASES.find((phase) => series?.[phase].count === 0);

  return (
    <>
      {series && (
        <ListRow
          icon="activity"
          title={t('readings.behind.title', { count: countOf(series) })}
          subtitle={t('readings.behind.detail', {
            before: series.before.count,
            after: series.after.count,
            days: t('readings.behind.days', { count: series.days }),
            people: t('readings.behind.people', { count: series.people }),
          })}
          onPress={() => setOpen(true)}
        />
      )}
      {series && measurement && differsFromMeans(measurement, series) && (
        <Text variant="meta" color={colors.warning}>
          {t('readings.behind.differs', {
            before: formatMean(series.before.mean ?? 0, series.unit),
            after: formatMean(series.after.mean ?? 0, series.unit),
          })}
        </Text>
      )}
      {measurement && unmeasured && (
        <Text variant="meta" color={colors.warning}>
          {t(`readings.behind.lacks.${unmeasured}`)}
        </Text>
      )}
      <CompareVideosButton idea={idea} />
      {isOpen && (
        <ReadingsSheet
          idea={idea}
          unit={series?.unit}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
