import type { Redemption } from '@frontline/core';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMyOrdersInfiniteQuery } from '../../api/rewards';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { OrderHeading } from '../../components/OrderHeading';
import { OrderStatusPill } from '../../components/OrderStatusPill';
import { PagedList } from '../../components/PagedList';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { usePagedList } from '../../hooks/usePagedList';
import { useUnansweredOrder } from './useUnansweredOrder';

export function MyOrderCard({ order }: { order: Redemption }): ReactElement {
  const { t } = useTranslation();
  const [unanswered, setUnanswered] = useUnansweredOrder(order.rewardId);
  useEffect(() => {
    if (unanswered === order.id) setUnanswered('');
  }, [unanswered, order.id, setUnanswered]);

  return (
    <Card>
      <OrderHeading order={order}>
        <OrderStatusPill status={order.status} />
      </OrderHeading>
      <Text>{t(`score.statusHints.${order.status}`)}</Text>
      {/* A note can hold a gift card's code, which has to be copied. */}
      {order.note ? (
        <Panel>
          <Text selectable>{order.note}</Text>
        </Panel>
      ) : null}
    </Card>
  );
}

type Props = { header: ReactNode };

export function Orders({ header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...usePagedList(useGetMyOrdersInfiniteQuery())}
      header={header}
      renderItem={(order) => <MyOrderCard order={order} />}
      empty={
        <EmptyState
          icon="package"
          title={t('score.noOrders')}
          hint={t('score.noOrdersHint')}
        />
      }
    />
  );
}
