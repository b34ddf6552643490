import type { IdeaCard } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

type Props = { idea: Pick<IdeaCard, 'helpWanted' | 'stalled'> };

/** The pills that ask for a colleague's attention, alike on a card and on the idea's page. */
export function IdeaMarks({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {idea.helpWanted && (
        <Pill tone="action" icon="user-plus" label={t('people.helpWanted')} />
      )}
      {idea.stalled && <Pill icon="clock" label={t('idea.stalled')} />}
    </>
  );
}
