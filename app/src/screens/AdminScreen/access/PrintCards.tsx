import type { SignInCard } from '@frontline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../../hooks/useMe';
import { useSubmit } from '../../../hooks/useSubmit';
import { printStory, StoryPreview } from '../../StoryScreen/paper';
import { cardsMarkup } from './cardsMarkup';

type Props = {
  cards: SignInCard[];
  teamName: string | undefined;
  onDone: () => void;
};

export function PrintCards({ cards, teamName, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = useMe().organization;
  const sheets = useMemo(
    () => cardsMarkup(cards, [name, teamName].filter(Boolean).join(' · ')),
    [cards, name, teamName],
  );
  const [print, { isLoading, error }] = useSubmit(() => printStory(sheets));
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error && t('story.failed')} />

          <Button
            icon="printer"
            label={t('cards.print')}
            busy={isLoading}
            onPress={() => print()}
          />
        </>
      }
    >
      <Banner tone="warning" icon="lock" message={t('cards.once')} />
      {Platform.OS === 'web' ? (
        <StoryPreview story={sheets} title={t('admin.titles.AdminCards')} />
      ) : (
        cards.map(({ userId, displayName, code }) => (
          <ListRow key={userId} title={displayName} subtitle={code} />
        ))
      )}
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
    </Screen>
  );
}
