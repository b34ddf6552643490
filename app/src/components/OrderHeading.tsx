import type { Redemption } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../helpers/format';
import { CardHeading } from './CardHeading';

type Props = { order: Redemption; children?: ReactNode };

export function OrderHeading({ order, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHeading
      title={order.rewardName}
      facts={[
        t('common.points', { count: order.cost }),
        formatRelativeTime(order.createdAt),
      ]}
    >
      {children}
    </CardHeading>
  );
}
