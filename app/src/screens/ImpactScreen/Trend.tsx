import type { Dashboard } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import {
  formatDay,
  formatMoney,
  formatNumber,
  toCalendarDate,
} from '../../helpers/format';
import { BarChart } from './BarChart';

const MEASURES = ['completedCount', 'savings'] as const;

type Props = { dashboard: Dashboard; days: number };

export function Trend({
  dashboard: { trend, currency },
  days,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] =
    useState<(typeof MEASURES)[number]>('completedCount');
  const format = (value: number) =>
    measure === 'savings' ? formatMoney(value, currency) : formatNumber(value);
  const bars = trend.map((span) => ({
    label: formatDay(toCalendarDate(new Date(span.from))),
    value: span[measure],
  }));
  const spoken = bars.map(({ label, value }) =>
    t('impact.trendPoint', { date: label, value: format(value) }),
  );

  return (
    <Panel title={t('impact.trend')}>
      <ChoiceChips
        hideLabel
        label={t('impact.trend')}
        options={MEASURES.map((value) => ({
          value,
          label: t(`impact.measures.${value}`),
        }))}
        value={measure}
        onChange={setMeasure}
      />
      <BarChart
        bars={bars}
        format={format}
        description={[t(`impact.measures.${measure}`), ...spoken].join('. ')}
      />
      <Text variant="meta" centered>
        {t('impact.trendAxis', { count: Math.round(days / trend.length) })}
      </Text>
    </Panel>
  );
}
