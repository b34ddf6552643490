import type { Reward } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRedeemMutation } from '../../api/rewards';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FigureLine } from '../../components/FigureLine';
import { Panel } from '../../components/Panel';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { errorMessage } from '../../helpers/errorMessage';
import { newId } from '../../helpers/newId';
import { showToast } from '../../helpers/toast';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useUnansweredOrder } from './useUnansweredOrder';

type Props = {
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
  const [unanswered, setUnanswered] = useUnansweredOrder(reward.id);
  // The debit can arrive before the reply does, and must not be taken off twice here.
  const [balanceAfter] = useState(balance - reward.cost);
  const [redeem, { isLoading, error }] = useRedeemMutation();

  const confirm = async () => {
    const id = unanswered || newId();
    setUnanswered(id);
    const { data: order, error: failure } = await redeem({
      id,
      rewardId: reward.id,
      expectedCost: reward.cost,
    });
    if (order || !isTemporary(toApiError(failure))) setUnanswered('');
    if (order) onOrdered();
    // The sheet shows the old cost, and the catalog behind it now shows the new one.
    if (toApiError(failure).code === 'cost_changed') {
      showToast(errorMessage(failure), 'error');
      onClose();
    }
  };
  const line = (label: string, count: number) => (
    <FigureLine label={label} figure={t('common.points', { count })} />
  );

  return (
    <ConfirmSheet
      visible
      title={t('score.confirmTitle', { name: reward.name })}
      confirmLabel={t('score.redeem')}
      busy={isLoading}
      disabledReason={offlineReason}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Panel>
        {line(t('score.cost'), reward.cost)}
        {line(t('score.balanceAfter'), balanceAfter)}
      </Panel>
    </ConfirmSheet>
  );
}
