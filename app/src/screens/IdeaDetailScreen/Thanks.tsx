import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useMe } from '../../hooks/useMe';

/** Greets the author of an idea that has just been submitted, and says what comes next. */
export function Thanks({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const earned =
    idea.earnings.find(({ person }) => person.id === me.id)?.amount ?? 0;
  const title =
    earned > 0 ? t('thanks.paid', { count: earned }) : t('thanks.title');
  const message = t(idea.step === 'verify' ? 'thanks.fixed' : 'thanks.next', {
    team: idea.teamName,
  });
  useAnnouncement(`${title} ${message}`);
  return <Banner tone="success" icon="heart" title={title} message={message} />;
}
