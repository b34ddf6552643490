import { settleBodySchema, type Order, type SettleBody } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettleOrderMutation } from '../../../api/admin';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSavedText } from '../../../hooks/useSavedFields';

type Props = {
  order: Order;
  status: SettleBody['status'];
  onClose: () => void;
};

export function SettleSheet({ order, status, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  // By outcome too: a gift card's code must not turn up in a refusal.
  const [note, keepNote] = useSavedText(`order:${order.id}:${status}`);
  const [settle, { isLoading, error }] = useSettleOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(settleBodySchema),
    defaultValues: { status, note },
  });
  const confirm = handleSubmit(async (body) => {
    if ((await settle({ ...body, id: order.id })).error) return;
    keepNote('');
    onClose();
    showToast(t(`admin.orders.settled.${status}`));
  });

  return (
    <ConfirmSheet
      visible
      danger={status === 'refused'}
      title={t(`admin.orders.titles.${status}`, { reward: order.rewardName })}
      message={t(`admin.orders.messages.${status}`, {
        name: order.person.displayName,
        points: t('common.points', { count: order.cost }),
      })}
      confirmLabel={t(`admin.orders.actions.${status}`)}
      busy={isLoading}
      disabledReason={offlineReason}
      error={error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('admin.orders.note')}
        hint={t(`admin.orders.noteHints.${status}`)}
        optional
        multiline
        minLines={2}
        autoCorrect={false}
        onChangeText={keepNote}
      />
    </ConfirmSheet>
  );
}
