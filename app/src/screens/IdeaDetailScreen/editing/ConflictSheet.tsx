import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoVersions } from '../../../components/TwoVersions';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { describeValue } from './describeValue';
import { canKeepBoth } from './edits';
import { toFormValues } from './formValues';
import type { IdeaEditor } from './useIdeaEditor';

type Props = { idea: Idea; editor: IdeaEditor };

export function ConflictSheet({ idea, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  return (
    <TwoVersions
      fields={editor.conflicts.map((name) => ({
        name,
        label: t(`idea.fields.${name}`),
        theirs: describeValue(name, toFormValues(idea), teams),
        mine: describeValue(name, editor.values, teams),
        both: canKeepBoth(name)
          ? describeValue(name, editor.withBothKept(name), teams)
          : undefined,
      }))}
      onResolve={editor.resolve}
      onClose={editor.stopChoosing}
    />
  );
}
