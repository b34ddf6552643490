import type { ReactElement } from 'react';
import { useGetMyOrderQuery } from '../../api/orders';
import { LoadingOrError } from '../../components/LoadingOrError';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../constants/routes';
import { MyOrderCard } from './Orders';

/** Where the notice of a fulfilled or refused order leads. */
export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const query = useGetMyOrderQuery(route.params.id);
  if (!query.currentData) return <LoadingOrError query={query} />;
  return (
    <Screen>
      <MyOrderCard order={query.currentData} />
    </Screen>
  );
}
