import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrialFields, type EditorProps } from './fields';
import { OnRequest } from './OnRequest';

/** The trial belongs to Experiment, but whoever knows it already may write it at Relate. */
export function PlannedTrial({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { experimentText, experimentDate } = editor.values;
  return (
    <OnRequest
      label={t('idea.addTrial')}
      isNeeded={experimentText !== '' || experimentDate !== ''}
    >
      <TrialFields editor={editor} optional />
    </OnRequest>
  );
}
