import {
  whyNotRedeemable,
  type RedeemBody,
  type Reward,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetMyOrdersInfiniteQuery,
  useRedeemMutation,
} from '../../api/rewards';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FigureLine } from '../../components/FigureLine';
import { Panel } from '../../components/Panel';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { showToast } from '../../helpers/toast';
import { useCreate } from '../../hooks/useCreate';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSubmit } from '../../hooks/useSubmit';
import { orderFormId } from './useUnansweredOrder';

type Props = {
  /** As the catalog has it now. */
  reward: Reward;
  balance: number;
  onOrdered: () => void;
  onClose: () => void;
};

export function RedeemSheet({
  reward,
  balance,
  onOrdered,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [redeem] = useRedeemMutation();
  const { create, unansweredId, startAnother } = useCreate(
    orderFormId(reward.id),
    {
      send: (terms: Omit<Required<RedeemBody>, 'id'>, id) =>
        redeem({ id, ...terms }).unwrap(),
    },
  );
  const { data: orders } = useGetMyOrdersInfiniteQuery(undefined, {
    skip: !unansweredId,
  });
  const placed = orders?.pages
    .flatMap(({ items }) => items)
    .find(({ id }) => id === unansweredId);
  const [idAtOpening] = useState(unansweredId);
  const [agreedCost, setAgreedCost] = useState(reward.cost);
  // A try's debit can arrive before its reply, and must not be taken off twice.
  const balanceAfter = balance - (placed ? 0 : reward.cost);
  const [balanceAtPress, setBalanceAtPress] = useState(balanceAfter);

  const [confirm, { isLoading, error }] = useSubmit(async () => {
    setBalanceAtPress(balanceAfter);
    const order = await create({
      rewardId: reward.id,
      expectedCost: reward.cost,
    });
    if (order.id === idAtOpening)
      showToast(t(`score.orderedOnce.${order.status}`), 'info');
    onOrdered();
  });

  const isDearer = !placed && reward.cost > agreedCost;
  const unmet = unansweredId ? undefined : whyNotRedeemable(reward, balance)[0];
  // A lost reply is no longer a failure once its order has been seen.
  const isAnswered =
    isTemporary(toApiError(error)) && (placed || !unansweredId);
  const line = (label: string, count: number) => (
    <FigureLine label={label} figure={t('common.points', { count })} />
  );

  return (
    <ConfirmSheet
      visible
      title={t('score.confirmTitle', { name: reward.name })}
      confirmLabel={t(placed ? 'score.showOrder' : 'score.redeem')}
      busy={isLoading}
      disabledReason={
        offlineReason ||
        unmet?.message ||
        (isDearer && t('score.acceptCostFirst'))
      }
      error={!isAnswered && error}
      onConfirm={() => confirm()}
      onClose={onClose}
    >
      {unansweredId &&
      (placed || unansweredId === idAtOpening) &&
      !isLoading ? (
        <Banner
          tone="warning"
          message={t(placed ? 'score.placedEarlier' : 'score.maybePlaced')}
          action={
            placed && { label: t('score.orderAnother'), onPress: startAnother }
          }
        />
      ) : null}
      {isDearer && (
        <Banner
          tone="warning"
          message={t('score.dearer', { count: reward.cost })}
          action={{
            label: t('score.acceptCost'),
            onPress: () => setAgreedCost(reward.cost),
          }}
        />
      )}
      <Panel>
        {line(t('score.cost'), reward.cost)}
        {line(
          t('score.balanceAfter'),
          // Its order may be seen before its debit.
          isLoading || (placed && placed.id !== idAtOpening)
            ? balanceAtPress
            : balanceAfter,
        )}
      </Panel>
    </ConfirmSheet>
  );
}
