import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { LabelledText } from '../../../components/LabelledText';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { describeValue } from './describeValue';
import { DiscardEdits } from './DiscardEdits';
import type { IdeaEditor } from './useIdeaEditor';

type Props = { editor: IdeaEditor };

/** What was typed into fields that have since been locked. It shows until the person discards it. */
export function LockedEdits({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  return (
    <Banner
      tone="warning"
      icon="lock"
      title={t('conflict.strandedTitle')}
      message={t('conflict.strandedMessage')}
    >
      {editor.locked.map((name) => (
        <LabelledText
          key={name}
          label={t(`idea.fields.${name}`)}
          text={describeValue(name, editor.values, teams)}
        />
      ))}
      <DiscardEdits onDiscard={() => editor.discard(editor.locked)} />
    </Banner>
  );
}
