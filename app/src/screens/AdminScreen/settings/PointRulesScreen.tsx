import { pointRulesSchema, type PointRules } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  useChangePointRulesMutation,
  useGetPointRulesQuery,
} from '../../../api/admin';
import { latest } from '../../../api/latest';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { showToast } from '../../../helpers/toast';
import { useEditForm } from '../../../hooks/useEditForm';
import { useAppDispatch } from '../../../hooks/useStore';
import { SubmitFooter } from '../SubmitFooter';
import { typedNumber } from '../typedNumber';

const ruleNames = pointRulesSchema.keyof();
const formSchema = z.record(ruleNames, typedNumber).pipe(pointRulesSchema);

function toTyped(rules: PointRules) {
  return {
    step_advanced: String(rules.step_advanced),
    verified_peer: String(rules.verified_peer),
    completed: String(rules.completed),
  };
}

function PointRulesForm({ rules }: { rules: PointRules }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changeRules] = useChangePointRulesMutation();
  const { control, save, request, twoVersions } = useEditForm({
    schema: formSchema,
    stored: rules,
    toTyped,
    fields: {
      step_advanced: { label: t('admin.rules.labels.step_advanced') },
      verified_peer: { label: t('admin.rules.labels.verified_peer') },
      completed: { label: t('admin.rules.labels.completed') },
    },
    send: (change) => changeRules(change).unwrap(),
    latest: () => dispatch(latest.pointRules()),
    onSaved: () => showToast(t('admin.saved')),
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
      {twoVersions}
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
