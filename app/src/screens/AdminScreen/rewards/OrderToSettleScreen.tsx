import type { SettleBody } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../../api/orders';
import { Button } from '../../../components/Button';
import type { ScreenProps } from '../../../constants/routes';
import { OrderGate } from '../../ScoreScreen/OrderGate';
import { OrderCard } from './OrderCard';
import { SettleSheet } from './SettleSheet';

/** Where an admin's notice of a new order leads. */
export function OrderToSettleScreen({
  route,
  navigation,
}: ScreenProps<'OrderToSettle'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetOrderQuery(route.params.id);
  const [outcome, setOutcome] = useState<SettleBody['status']>();

  const openAll = () =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'Admin',
        params: { screen: 'AdminRedemptions', initial: false, pop: true },
      },
      { pop: true },
    );
  return (
    <OrderGate query={query}>
      {(order) => (
        <>
          <OrderCard order={order} onSettle={setOutcome} />
          <Button
            variant="quiet"
            label={t('admin.orders.all')}
            onPress={openAll}
          />
          {outcome && (
            <SettleSheet
              order={order}
              status={outcome}
              onClose={() => setOutcome(undefined)}
            />
          )}
        </>
      )}
    </OrderGate>
  );
}
