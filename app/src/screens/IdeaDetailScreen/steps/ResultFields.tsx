import {
  describeMeasurement,
  hasBothPhases,
  roundMean,
  type Idea,
  type Series,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { MeasuredResult } from '../../../components/MeasuredResult';
import { isSameValue } from '../../../helpers/changedFields';
import { amountText, formatNumber, locale } from '../../../helpers/format';
import { BLANK_MEASUREMENT, readFields } from '../editing/formValues';
import { styles } from '../styles';
import { IdeaTextField, type EditorProps } from './fields';
import { MeasurementFields } from './MeasurementFields';
import { OnRequest } from './OnRequest';

/** Offers the means of the team's readings, until the form holds them. */
function MeansOffer({ editor, series }: EditorProps & { series: Series }) {
  const { t } = useTranslation();
  const typed = editor.values.measurement ?? BLANK_MEASUREMENT;
  const { unit } = series;
  const before = roundMean(series.before.mean ?? 0);
  const after = roundMean(series.after.mean ?? 0);
  const means = { before: amountText(before), after: amountText(after) };
  if (typed.before === means.before && typed.after === means.after) return null;
  const withUnit = (mean: number) => `${formatNumber(mean)} ${unit}`.trim();
  return (
    <Banner
      tone="action"
      icon="activity"
      message={t('measuring.means', {
        before: withUnit(before),
        after: withUnit(after),
      })}
      action={{
        label: t('measuring.useMeans'),
        onPress: () => editor.set('measurement', { ...typed, ...means, unit }),
      }}
    />
  );
}

type Props = EditorProps & { idea: Idea };

/** The result in words, in numbers, or both. */
export function ResultFields({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const typed = editor.values.measurement;
  const { measurement } = readFields(['measurement'], editor.values).fields;
  const [isAsking, setAsking] = useState(false);
  const remove = () => editor.set('measurement', null);

  function toggle() {
    if (!typed) editor.set('measurement', BLANK_MEASUREMENT);
    else if (isSameValue(typed, BLANK_MEASUREMENT)) remove();
    else setAsking(true);
  }

  const words = (
    <IdeaTextField
      editor={editor}
      name="verifyResult"
      minLines={2}
      placeholder={
        measurement
          ? describeMeasurement(measurement, undefined, locale)
          : t('idea.example', { example: t('idea.guide.verify.example') })
      }
      hint={typed ? t('measuring.sentenceHint') : undefined}
    />
  );
  return (
    <>
      {idea.readings.series.filter(hasBothPhases).map((series) => (
        <MeansOffer key={series.unit} editor={editor} series={series} />
      ))}
      {typed && <MeasurementFields editor={editor} typed={typed} />}
      {measurement && <MeasuredResult measurement={measurement} />}
      {typed ? (
        <OnRequest
          label={t('measuring.addWords')}
          isNeeded={editor.values.verifyResult !== ''}
        >
          {words}
        </OnRequest>
      ) : (
        words
      )}
      <Button
        variant="quiet"
        icon={typed ? 'x' : 'bar-chart-2'}
        label={t(typed ? 'measuring.remove' : 'measuring.add')}
        style={styles.inline}
        onPress={toggle}
      />
      <DiscardSheet
        what="numbers"
        visible={isAsking}
        onDiscard={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
