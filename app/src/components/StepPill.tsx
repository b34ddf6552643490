import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stepTones } from '../theme';
import { Pill } from './Pill';

type Props = { step: keyof typeof stepTones };

export function StepPill({ step }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`steps.${step}`)} tone={stepTones[step]} />;
}
