import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSimilarIdeasQuery } from '../../api/discovery';
import { Panel } from '../../components/Panel';
import { useDebounced } from '../../hooks/useDebounced';
import { useOnline } from '../../hooks/useOnline';
import { SimilarIdea } from './SimilarIdea';

const MIN_LETTERS = 5;
const MAX_LETTERS = 200;
const MAX_SHOWN = 3;
const PAUSE_MS = 600;

type Props = { draftId: string; text: string };

/** Shows nothing without a match or a connection, so that it never holds up a new idea. */
export function SimilarIdeas({ draftId, text }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const words = useDebounced(
    [...text.trim()].slice(0, MAX_LETTERS).join(''),
    PAUSE_MS,
  );
  const worthAsking = online && words.length >= MIN_LETTERS;
  const { data } = useGetSimilarIdeasQuery(worthAsking ? words : skipToken);
  // The draft may have been submitted while its form is open.
  const others = data?.items.filter(({ id }) => id !== draftId);
  if (!worthAsking || !others?.length) return null;

  return (
    <Panel title={t('newIdea.similar')}>
      {others.slice(0, MAX_SHOWN).map((idea) => (
        <SimilarIdea key={idea.id} idea={idea} />
      ))}
    </Panel>
  );
}
