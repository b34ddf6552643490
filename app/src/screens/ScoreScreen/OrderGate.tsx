import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../helpers/apiError';
import { useBackToFeedAction } from '../../hooks/useBackToFeedAction';
import { EmptyState } from '../../components/EmptyState';
import { LoadingOrError } from '../../components/LoadingOrError';
import { Screen } from '../../components/Screen';

type Props<Order> = {
  query: { currentData?: Order; error?: unknown; refetch: () => unknown };
  children: (order: Order) => ReactElement;
};

/** Shows an order once it has arrived. On a shared phone, a mail's link may open under another account. */
export function OrderGate<Order>({
  query,
  children,
}: Props<Order>): ReactElement {
  const { t } = useTranslation();
  const toFeed = useBackToFeedAction();
  const status = query.error ? toApiError(query.error).status : undefined;

  if (status === 403 || status === 404) {
    return (
      <Screen>
        <EmptyState
          icon="package"
          title={t('order.unavailable')}
          hint={t('order.unavailableHint')}
          action={toFeed}
        />
      </Screen>
    );
  }
  if (!query.currentData) return <LoadingOrError query={query} />;
  return <Screen>{children(query.currentData)}</Screen>;
}
