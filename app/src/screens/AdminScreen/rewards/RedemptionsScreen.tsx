import { orderSchema, type Order, type SettleBody } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../../api/admin';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { usePagedList } from '../../../hooks/usePagedList';
import { OrderCard } from './OrderCard';
import { SettleSheet } from './SettleSheet';

export function RedemptionsScreen(): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Order['status']>('pending');
  const [settling, setSettling] = useState<{
    order: Order;
    status: SettleBody['status'];
  }>();

  return (
    <Screen scroll={false}>
      <PagedList
        {...usePagedList(useGetOrdersInfiniteQuery(shown))}
        header={
          <Segmented
            label={t('admin.orders.status')}
            options={orderSchema.shape.status.options.map((value) => ({
              value,
              label: t(`score.statuses.${value}`),
            }))}
            value={shown}
            onChange={setShown}
          />
        }
        renderItem={(order) => (
          <OrderCard
            order={order}
            onSettle={(status) => setSettling({ order, status })}
          />
        )}
        empty={
          <EmptyState
            icon="package"
            title={t(`admin.orders.empty.${shown}`)}
            hint={t('admin.orders.emptyHint')}
          />
        }
      />
      {settling && (
        <SettleSheet {...settling} onClose={() => setSettling(undefined)} />
      )}
    </Screen>
  );
}
