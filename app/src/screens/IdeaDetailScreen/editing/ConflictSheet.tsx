import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { LabelledText } from '../../../components/LabelledText';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { describeValue } from './describeValue';
import { canKeepBoth } from './edits';
import { toFormValues, type FormField, type FormValues } from './formValues';
import type { IdeaEditor } from './useIdeaEditor';

type Props = { idea: Idea; editor: IdeaEditor; field: FormField };

export function ConflictSheet({ idea, editor, field }: Props): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  const describe = (values: FormValues) =>
    describeValue(field, values, teams) || t('conflict.empty');
  return (
    <Sheet
      visible
      title={t('conflict.title')}
      onClose={editor.stopChoosing}
      footer={
        <>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('conflict.keepTheirs')}
              onPress={() => editor.resolve(field, 'theirs')}
            />
            <Button
              variant="secondary"
              label={t('conflict.keepMine')}
              onPress={() => editor.resolve(field, 'mine')}
            />
          </ButtonRow>
          {canKeepBoth(field) && (
            <Button
              label={t('conflict.keepBoth')}
              onPress={() => editor.resolve(field, 'both')}
            />
          )}
        </>
      }
    >
      <Text>{t('conflict.message', { field: t(`idea.fields.${field}`) })}</Text>
      <Panel>
        <LabelledText
          label={t('conflict.theirs')}
          text={describe(toFormValues(idea))}
        />
      </Panel>
      <Panel>
        <LabelledText
          label={t('conflict.mine')}
          text={describe(editor.values)}
        />
      </Panel>
    </Sheet>
  );
}
