import { pointRulesSchema, type PointRules } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  useGetPointRulesQuery,
  useSetPointRulesMutation,
} from '../../../api/admin';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { showToast } from '../../../helpers/toast';
import { SubmitFooter } from '../SubmitFooter';
import { typedNumber } from '../typedNumber';

const ruleNames = pointRulesSchema.keyof();
const formSchema = z.record(ruleNames, typedNumber).pipe(pointRulesSchema);

function PointRulesForm({ rules }: { rules: PointRules }): ReactElement {
  const { t } = useTranslation();
  const [setRules, request] = useSetPointRulesMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      step_advanced: String(rules.step_advanced),
      verified_peer: String(rules.verified_peer),
      completed: String(rules.completed),
    },
  });
  const save = handleSubmit(async (changed) => {
    if (!(await setRules(changed)).error) showToast(t('admin.saved'));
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
      <Text>{t('admin.rules.lead')}</Text>
      {ruleNames.options.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`admin.rules.labels.${name}`)}
          hint={t(`admin.rules.hints.${name}`)}
          inputMode="numeric"
        />
      ))}
    </Screen>
  );
}

export function PointRulesScreen(): ReactElement {
  const query = useGetPointRulesQuery();
  return query.data ? (
    <PointRulesForm rules={query.data} />
  ) : (
    <LoadingOrError query={query} />
  );
}
