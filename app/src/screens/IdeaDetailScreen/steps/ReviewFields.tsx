import {
  PERIODS_PER_YEAR,
  suggestYearlySavings,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/AmountField';
import { Banner } from '../../../components/Banner';
import { amountText, formatMoney } from '../../../helpers/format';
import { RATED_FIELDS } from '../../../helpers/ratings';
import { useMe } from '../../../hooks/useMe';
import { IdeaTextField, type EditorProps } from './fields';
import { RatingField } from './RatingField';

type Props = EditorProps & { idea: Idea };

export function ReviewFields({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const suggestion =
    idea.measurement && suggestYearlySavings(idea.measurement, organization);
  const period = idea.measurement?.frequency?.per;
  const amount = (name: 'savingsEstimate' | 'hoursInvested') => ({
    optional: true,
    label: t(`idea.fields.${name}`),
    value: editor.values[name],
    error: editor.errors[name],
    onChangeText: (text: string) => editor.set(name, text),
  });

  return (
    <>
      <IdeaTextField editor={editor} name="reviewText" />
      {RATED_FIELDS.map((name) => (
        <RatingField key={name} editor={editor} name={name} />
      ))}
      <AmountField
        {...amount('savingsEstimate')}
        currency={organization.currency}
        hint={t('idea.savingsHint')}
      />
      {suggestion && period && editor.values.savingsEstimate === '' ? (
        <Banner
          tone="action"
          icon="trending-up"
          title={t('idea.suggestion', {
            amount: formatMoney(suggestion, organization.currency),
          })}
          message={t(`idea.suggestionBasis_${period}`, {
            periods: PERIODS_PER_YEAR[period],
          })}
          action={{
            label: t('idea.useSuggestion'),
            onPress: () =>
              editor.set('savingsEstimate', amountText(suggestion)),
          }}
        />
      ) : null}
      <AmountField
        {...amount('hoursInvested')}
        unit={t('idea.hours')}
        hint={t('idea.hoursHint')}
      />
    </>
  );
}
