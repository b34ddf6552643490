import type { Redemption } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const TONES = {
  pending: 'warning',
  fulfilled: 'success',
  refused: 'danger',
} as const;

type Props = Pick<Redemption, 'status'>;

export function OrderStatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`score.statuses.${status}`)} tone={TONES[status]} />;
}
