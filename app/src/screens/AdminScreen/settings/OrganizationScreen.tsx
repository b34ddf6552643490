import { organizationSettingsSchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeOrganizationMutation } from '../../../api/admin';
import { AmountField } from '../../../components/AmountField';
import { FormTextField } from '../../../components/FormTextField';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { amountText } from '../../../helpers/format';
import { showToast } from '../../../helpers/toast';
import { useMe } from '../../../hooks/useMe';
import { SubmitFooter } from '../SubmitFooter';
import { typedNumber } from '../typedNumber';

const { shape } = organizationSettingsSchema;
const formSchema = organizationSettingsSchema.extend({
  hourlyCost: typedNumber.pipe(shape.hourlyCost),
  stallDays: typedNumber.pipe(shape.stallDays),
});

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const [changeOrganization, request] = useChangeOrganizationMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: {
      currency: organization.currency,
      hourlyCost: amountText(organization.hourlyCost),
      stallDays: amountText(organization.stallDays),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'hourlyCost' });
  const save = handleSubmit(async (settings) => {
    if ((await changeOrganization(settings)).data) showToast(t('admin.saved'));
  });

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
      <FormTextField
        control={control}
        name="stallDays"
        label={t('admin.organization.stallDays')}
        hint={t('admin.organization.stallDaysHint')}
        inputMode="numeric"
      />
    </Screen>
  );
}
