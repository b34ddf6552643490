import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetHelpWantedMutation } from '../../../api/collaborators';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useOnline } from '../../../hooks/useOnline';

type Props = { idea: Idea };

export function HelpWanted({
  idea: { id, updatedAt, helpWanted },
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [setHelpWanted, { isLoading, originalArgs, error }] =
    useSetHelpWantedMutation();
  return (
    <>
      <SwitchRow
        label={t('people.helpWanted')}
        hint={t('people.helpWantedHint')}
        value={isLoading && originalArgs ? originalArgs.helpWanted : helpWanted}
        disabled={!online || isLoading}
        onChange={(value) =>
          setHelpWanted({ id, updatedAt, helpWanted: value })
        }
      />
      <ErrorNotice error={error} />
    </>
  );
}
