import type { ReactElement } from 'react';
import { useGetMyOrderQuery } from '../../api/orders';
import type { ScreenProps } from '../../constants/routes';
import { OrderGate } from './OrderGate';
import { MyOrderCard } from './Orders';

/** Where the notice of a fulfilled or refused order leads. */
export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const query = useGetMyOrderQuery(route.params.id);
  return (
    <OrderGate query={query}>
      {(order) => <MyOrderCard order={order} />}
    </OrderGate>
  );
}
