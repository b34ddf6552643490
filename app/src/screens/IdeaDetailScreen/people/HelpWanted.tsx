import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditIdeaMutation } from '../../../api/ideas';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useOnline } from '../../../hooks/useOnline';

type Props = { idea: Idea };

export function HelpWanted({
  idea: { id, updatedAt, helpWanted },
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [editIdea, { isLoading, originalArgs, error }] = useEditIdeaMutation();
  return (
    <>
      <SwitchRow
        label={t('people.helpWanted')}
        hint={t('people.helpWantedHint')}
        value={(isLoading ? originalArgs?.helpWanted : undefined) ?? helpWanted}
        disabled={!online || isLoading}
        onChange={(value) =>
          editIdea({
            ideaId: id,
            expectedUpdatedAt: updatedAt,
            helpWanted: value,
          })
        }
      />
      <ErrorNotice error={error} />
    </>
  );
}
