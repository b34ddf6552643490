import {
  adjustmentBodySchema,
  type AdjustmentBody,
  type Person,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAdjustBalanceMutation } from '../../../api/ledger';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { Segmented } from '../../../components/Segmented';
import { showToast } from '../../../helpers/toast';
import { useCreate } from '../../../hooks/useCreate';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { typedNumber } from '../typedNumber';

const DIRECTIONS = ['add', 'take'] as const;

// A phone's number pad has no minus, so the direction is a choice of its own.
const formSchema = z.object({
  direction: z.enum(DIRECTIONS),
  amount: typedNumber.pipe(adjustmentBodySchema.shape.amount),
  reason: adjustmentBodySchema.shape.reason,
});

type Adjustment = Pick<AdjustmentBody, 'amount' | 'reason'>;
type Props = { person: Person; onClose: () => void };

export function AdjustmentSheet({ person, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [adjust] = useAdjustBalanceMutation();
  const [error, setError] = useState<unknown>();
  const { create, unanswered } = useCreate(`adjust-${person.id}`, {
    send: (fields: Adjustment, id) =>
      adjust({ ...fields, id, userId: person.id }).unwrap(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      direction:
        unanswered && unanswered.amount < 0
          ? ('take' as const)
          : ('add' as const),
      amount: unanswered ? String(Math.abs(unanswered.amount)) : '',
      reason: unanswered?.reason ?? '',
    },
  });
  const { field: direction } = useController({ control, name: 'direction' });

  const submit = handleSubmit(async (form) => {
    // A typed minus never adds.
    const takes = form.direction === 'take' || form.amount < 0;
    setError(undefined);
    await create({
      amount: Math.abs(form.amount) * (takes ? -1 : 1),
      reason: form.reason,
    }).then(() => {
      showToast(t('admin.adjustment.done'));
      onClose();
    }, setError);
  });

  return (
    <ConfirmSheet
      visible
      title={t('admin.adjustment.title', { name: person.displayName })}
      confirmLabel={t(`admin.adjustment.directions.${direction.value}`)}
      disabledReason={offlineReason}
      busy={formState.isSubmitting}
      error={error}
      hasEdits={formState.isDirty}
      onConfirm={submit}
      onClose={onClose}
    >
      {unanswered && !formState.isSubmitting && (
        <Banner tone="warning" message={t('admin.adjustment.unanswered')} />
      )}
      <Segmented
        label={t('admin.adjustment.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`admin.adjustment.choices.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('admin.adjustment.amount')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('admin.adjustment.reason')}
        hint={t('admin.adjustment.reasonHint')}
        multiline
        minLines={2}
      />
    </ConfirmSheet>
  );
}
