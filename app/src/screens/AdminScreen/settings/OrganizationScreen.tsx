import { organizationSettingsSchema } from '@frontline/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useChangeOrganizationMutation } from '../../../api/admin';
import { latest } from '../../../api/latest';
import { AmountField } from '../../../components/AmountField';
import { FormTextField } from '../../../components/FormTextField';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { amountText, formatMoney } from '../../../helpers/format';
import { showToast } from '../../../helpers/toast';
import { useEditForm } from '../../../hooks/useEditForm';
import { useMe } from '../../../hooks/useMe';
import { useAppDispatch } from '../../../hooks/useStore';
import { SubmitFooter } from '../SubmitFooter';
import { typedNumber } from '../typedNumber';

const { shape } = organizationSettingsSchema;
const formSchema = organizationSettingsSchema.extend({
  hourlyCost: typedNumber.pipe(shape.hourlyCost),
  stallDays: typedNumber.pipe(shape.stallDays),
  paidIdeasPerDay: typedNumber.pipe(shape.paidIdeasPerDay),
  paidVotesPerDay: typedNumber.pipe(shape.paidVotesPerDay),
});

const COUNTS = ['stallDays', 'paidIdeasPerDay', 'paidVotesPerDay'] as const;

function toTyped(settings: z.output<typeof formSchema>) {
  return {
    currency: settings.currency,
    hourlyCost: amountText(settings.hourlyCost),
    stallDays: amountText(settings.stallDays),
    paidIdeasPerDay: amountText(settings.paidIdeasPerDay),
    paidVotesPerDay: amountText(settings.paidVotesPerDay),
  };
}

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const dispatch = useAppDispatch();
  const [changeOrganization] = useChangeOrganizationMutation();
  const { control, save, request, twoVersions } = useEditForm({
    schema: formSchema,
    stored: organization,
    toTyped,
    fields: {
      currency: { label: t('admin.organization.currency') },
      hourlyCost: {
        label: t('admin.organization.hourlyCost'),
        describe: (cost) => formatMoney(cost, organization.currency),
      },
      stallDays: { label: t('admin.organization.stallDays') },
      paidIdeasPerDay: { label: t('admin.organization.paidIdeasPerDay') },
      paidVotesPerDay: { label: t('admin.organization.paidVotesPerDay') },
    },
    send: (change) => changeOrganization(change).unwrap(),
    latest: async () => (await dispatch(latest.me())).organization,
    onSaved: () => showToast(t('admin.saved')),
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'hourlyCost' });

  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('common.save')}
          request={request}
          onPress={save}
        />
      }
    >
      <Panel title={organization.name}>
        <Text>
          {t('admin.organization.domains', {
            domains: organization.emailDomains.join(', '),
          })}
        </Text>
      </Panel>
      <FormTextField
        control={control}
        name="currency"
        label={t('admin.organization.currency')}
        hint={t('admin.organization.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AmountField
        label={t('admin.organization.hourlyCost')}
        currency={organization.currency}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
      {COUNTS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`admin.organization.${name}`)}
          hint={t(`admin.organization.${name}Hint`)}
          inputMode="numeric"
        />
      ))}
      {twoVersions}
    </Screen>
  );
}
