import { describeResult, type Idea, type IdeaFields } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, locale } from '../helpers/format';
import { LabelledText } from './LabelledText';
import { MeasuredResult } from './MeasuredResult';

type TrialProps = { of: Pick<IdeaFields, 'experimentText' | 'experimentDate'> };
type ResultProps = {
  of: Pick<Idea, 'verifyResult' | 'resultIsGenerated' | 'measurement'>;
  /** Leaves out the chart. */
  inWords?: boolean;
};

export function Trial({
  of: { experimentText, experimentDate },
}: TrialProps): ReactElement {
  const { t } = useTranslation();
  const date = experimentDate && formatCalendarDate(experimentDate);
  return experimentText && date ? (
    <LabelledText label={t('queue.trialOn', { date })} text={experimentText} />
  ) : (
    <LabelledText
      label={t(`idea.fields.${date ? 'experimentDate' : 'experimentText'}`)}
      text={date ?? experimentText}
    />
  );
}

export function Result({ of, inWords }: ResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LabelledText
        label={t('idea.fields.verifyResult')}
        text={describeResult(of, locale)}
      />
      {of.measurement && !inWords && (
        <MeasuredResult measurement={of.measurement} />
      )}
    </>
  );
}
