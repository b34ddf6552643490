import { rewardSchema, type Reward } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { AmountField } from '../../../components/AmountField';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormTextField } from '../../../components/FormTextField';
import { UnansweredNotice } from '../../../components/UnansweredNotice';
import { amountText } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { useSubmit } from '../../../hooks/useSubmit';
import { typedNumber } from '../typedNumber';
import { useRewardWrites, type RewardFields } from './useRewardWrites';

const formSchema = rewardSchema
  .pick({ name: true, description: true, kind: true })
  .extend({
    cost: typedNumber.pipe(rewardSchema.shape.cost),
    stock: typedNumber.pipe(rewardSchema.shape.stock),
    cashValue: typedNumber.pipe(rewardSchema.shape.cashValue),
  });

type FormText = z.input<typeof formSchema>;

const BLANK: FormText = {
  name: '',
  description: '',
  kind: 'gift_card',
  cost: '',
  stock: '',
  cashValue: '',
};

function toText({
  name,
  description,
  kind,
  cost,
  stock,
  cashValue,
}: Reward): FormText {
  return {
    name,
    description,
    kind,
    cost: amountText(cost),
    stock: amountText(stock),
    cashValue: amountText(cashValue),
  };
}

type Props = {
  /** As it was when the sheet opened. Without one, a reward is created. */
  reward?: Reward;
  onClose: () => void;
};

export function RewardSheet({ reward, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [unfinished, keep] = useSavedFields('new-reward');
  const { edit, creation } = useRewardWrites();
  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: reward ? toText(reward) : { ...BLANK, ...unfinished },
  });
  const { value: kind, onChange: setKind } = useController({
    control,
    name: 'kind',
  }).field;
  const cash = useController({ control, name: 'cashValue' });
  const { organization } = useMe();

  useEffect(() => {
    if (reward) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => keep({ ...values }),
    });
  }, [reward, subscribe, keep]);

  const [save, { isLoading, error }] = useSubmit(
    async (fields: RewardFields) => {
      await (reward ? edit.save(reward, fields) : creation.create(fields));
      if (!reward) keep(undefined);
      onClose();
    },
  );

  return (
    <ConfirmSheet
      visible
      title={t(reward ? 'admin.rewards.edit' : 'admin.rewards.create')}
      confirmLabel={t('common.save')}
      busy={isLoading}
      disabledReason={offlineReason}
      error={error}
      hasEdits={reward && formState.isDirty}
      onConfirm={handleSubmit(save)}
      onClose={onClose}
    >
      {!reward && (
        <UnansweredNotice
          name={creation.unanswered?.name}
          onStartAnother={creation.startAnother}
        />
      )}
      <FormTextField control={control} name="name" label={t('admin.name')} />
      <ChoiceChips
        label={t('admin.rewards.kind')}
        options={rewardSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`score.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <FormTextField
        control={control}
        name="cost"
        label={t('admin.rewards.cost')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="stock"
        label={t('admin.rewards.stock')}
        hint={t('admin.rewards.stockHint')}
        optional
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('admin.rewards.description')}
        optional
        multiline
        minLines={2}
      />
      <AmountField
        label={t('admin.rewards.cashValue')}
        hint={t('admin.rewards.cashValueHint')}
        optional
        currency={organization.currency}
        value={cash.field.value}
        error={cash.fieldState.error?.message}
        onChangeText={cash.field.onChange}
      />
      {edit.twoVersions}
    </ConfirmSheet>
  );
}
