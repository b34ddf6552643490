import type { IdeaCard } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSimilarIdeasQuery } from '../../api/discovery';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import type { RootNavigation } from '../../constants/routes';
import { useDebounced } from '../../hooks/useDebounced';
import { useOnline } from '../../hooks/useOnline';

const MIN_LETTERS = 5;
const MAX_LETTERS = 200;
const MAX_SHOWN = 3;
const PAUSE_MS = 600;

const SimilarIdea = memo(function SimilarIdea({ idea }: { idea: IdeaCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      title={idea.title}
      subtitle={t('newIdea.similarMeta', {
        step: t(`steps.${idea.step}`),
        team: idea.teamName,
      })}
      onPress={() => navigation.navigate('IdeaDetail', { id: idea.id })}
    />
  );
});

type Props = { text: string };

/** A help, never a hurdle: without a match or a connection, nothing shows. */
export function SimilarIdeas({ text }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const words = useDebounced(
    [...text.trim()].slice(0, MAX_LETTERS).join(''),
    PAUSE_MS,
  );
  const worthAsking = online && words.length >= MIN_LETTERS;
  const { data } = useGetSimilarIdeasQuery(worthAsking ? words : skipToken);
  if (!worthAsking || !data?.items.length) return null;

  return (
    <Panel title={t('newIdea.similar')}>
      {data.items.slice(0, MAX_SHOWN).map((idea) => (
        <SimilarIdea key={idea.id} idea={idea} />
      ))}
    </Panel>
  );
}
