import { querySavings, type Idea, type SavingsSum } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/AmountField';
import { Banner } from '../../../components/Banner';
import { amountText, formatMoney, formatNumber } from '../../../helpers/format';
import { RATED_FIELDS } from '../../../helpers/ratings';
import { useMe } from '../../../hooks/useMe';
import { readFields } from '../editing/formValues';
import { IdeaTextField, type EditorProps } from './fields';
import { RatingField } from './RatingField';
import { Savings } from './Savings';

/** A minute's worth has no end of decimals, and these are enough to check the sum by. */
const PRICE_DIGITS = 4;

type SuggestionProps = { sum: SavingsSum; unit: string; onUse: () => void };

function Suggestion({ sum, unit, onUse }: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useMe().organization;
  return (
    <Banner
      tone="action"
      icon="trending-up"
      title={t('idea.suggestion', { amount: formatMoney(sum.total, currency) })}
      message={t(`savings.sum.${sum.per}`, {
        gain: `${formatNumber(sum.gain)} ${unit}`.trim(),
        price: formatMoney(Number(sum.price.toFixed(PRICE_DIGITS)), currency),
        times: formatNumber(sum.times),
        periods: sum.periods,
      })}
      action={{ label: t('idea.useSuggestion'), onPress: onUse }}
    />
  );
}

type Props = EditorProps & { idea: Idea };

export function ReviewFields({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMe();
  const { savingsSum: sum, measurement } = idea;
  const { savingsEstimate: savings } = readFields(
    ['savingsEstimate'],
    editor.values,
  ).fields;
  const query = savings && querySavings(savings, measurement, organization);
  const amount = (name: 'savingsEstimate' | 'hoursInvested') => ({
    optional: true,
    label: t(`idea.fields.${name}`),
    value: editor.values[name],
    error: editor.errors[name],
    onChangeText: (text: string) => editor.set(name, text),
  });

  return (
    <>
      <IdeaTextField
        editor={editor}
        name="reviewText"
        placeholder={t('idea.example', {
          example: t('idea.guide.review.example'),
        })}
      />
      {RATED_FIELDS.map((name) => (
        <RatingField key={name} editor={editor} name={name} />
      ))}
      {idea.savingsCorrection ? (
        <Savings idea={idea} />
      ) : (
        <>
          <AmountField
            {...amount('savingsEstimate')}
            currency={organization.currency}
            hint={t('idea.savingsHint')}
          />
          {query ? (
            <Banner tone="warning" icon="help-circle" message={query} />
          ) : null}
          {sum && measurement && (savings === null || query) ? (
            <Suggestion
              sum={sum}
              unit={measurement.unit}
              onUse={() => editor.set('savingsEstimate', amountText(sum.total))}
            />
          ) : null}
        </>
      )}
      <AmountField
        {...amount('hoursInvested')}
        unit={t('idea.hours')}
        hint={t('idea.hoursHint')}
      />
    </>
  );
}
