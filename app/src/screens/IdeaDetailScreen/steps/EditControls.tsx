import type { CycleStep } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DiscardEdits } from '../editing/DiscardEdits';
import type { StepEditing } from './useStepEditing';

type Props = { step: CycleStep; editing: StepEditing };

export function StartEditing({ step, editing }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="quiet"
      icon="edit-2"
      label={t('common.edit')}
      accessibilityLabel={t('idea.editStep', { step: t(`steps.${step}`) })}
      onPress={editing.start}
    />
  );
}

export function StopEditing({ editing }: Pick<Props, 'editing'>): ReactElement {
  const { t } = useTranslation();
  return editing.hasUnsaved ? (
    <DiscardEdits onDiscard={editing.stop} />
  ) : (
    <Button variant="quiet" label={t('common.cancel')} onPress={editing.stop} />
  );
}
