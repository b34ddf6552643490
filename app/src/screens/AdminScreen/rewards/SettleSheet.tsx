import { settleBodySchema, type Order, type SettleBody } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettleOrderMutation } from '../../../api/admin';
import { latest } from '../../../api/latest';
import { RequestSheet } from '../../../components/RequestSheet';
import { afterLostReply } from '../../../helpers/afterLostReply';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSavedText } from '../../../hooks/useSavedFields';
import { useAppDispatch } from '../../../hooks/useStore';

type Props = {
  order: Order;
  status: SettleBody['status'];
  onClose: () => void;
};

export function SettleSheet({ order, status, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  // Saved per outcome, so that a gift card's code does not appear in the note of a refusal.
  const [typed, keep] = useSavedText(`order:${order.id}:${status}`);
  const dispatch = useAppDispatch();
  const [settle] = useSettleOrderMutation();

  const confirm = async (note: string) => {
    const stored = await afterLostReply(
      settle({ id: order.id, status, note: note || null }).unwrap(),
      async () => {
        const found = await dispatch(latest.order(order.id));
        return found.status === status ? found : undefined;
      },
      'already_settled',
    );
    // The buyer has been sent the first note, so it cannot be replaced.
    if ((stored.note ?? '') !== note) {
      throw new Error(
        t(
          `admin.orders.settledEarlier.${stored.note ? 'withNote' : 'withoutNote'}`,
          {
            note: stored.note ?? '',
            name: order.person.displayName,
          },
        ),
      );
    }
    keep('');
    showToast(t(`admin.orders.settled.${status}`));
  };

  return (
    <RequestSheet
      danger={status === 'refused'}
      title={t(`admin.orders.titles.${status}`, { reward: order.rewardName })}
      message={t(`admin.orders.messages.${status}`, {
        name: order.person.displayName,
        points: t('common.points', { count: order.cost }),
      })}
      confirmLabel={t(`admin.orders.actions.${status}`)}
      disabledReason={offlineReason}
      field={{
        label: t('admin.orders.note'),
        hint: t(`admin.orders.noteHints.${status}`),
        initial: typed,
        rule: settleBodySchema.shape.note,
        optional: true,
        multiline: true,
        autoCorrect: false,
        onChangeText: keep,
      }}
      onSubmit={confirm}
      onClose={onClose}
    />
  );
}
