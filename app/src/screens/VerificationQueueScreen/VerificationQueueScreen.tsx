import type { IdeaCard } from '@frontline/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetFeedInfiniteQuery, useGetIdeaQuery } from '../../api/feed';
import { usePrefetch } from '../../api/ideas';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ShowMore } from '../../components/ShowMore';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsSplit } from '../../components/useIsWide';
import { usePagedList } from '../../hooks/usePagedList';
import { useBackToFeedAction } from '../../hooks/useBackToFeedAction';
import { Questions } from '../IdeaDetailScreen/peers/Questions';
import { QueueList } from './QueueList';
import { styles } from './styles';
import { VerifierCard } from './VerifierCard';
import { VoteActions } from './VoteActions';

type VotePageProps = {
  card: IdeaCard;
  header?: ReactNode;
  children?: ReactNode;
};

function VotePage({ card, header, children }: VotePageProps): ReactElement {
  // It was fetched ahead, and the vote before it may have been the last paid one of the day.
  const {
    data: idea,
    error,
    refetch,
  } = useGetIdeaQuery(card.id, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen footer={idea?.can.reject && <VoteActions idea={idea} />}>
      {header}
      {idea && <VerifierCard idea={idea} />}
      {idea && <Questions idea={idea} />}
      {!idea &&
        (error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <Skeleton count={1} />
        ))}
      {children}
    </Screen>
  );
}

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const toFeed = useBackToFeedAction();
  const isSplit = useIsSplit();
  const queue = usePagedList(useGetFeedInfiniteQuery('verify'));
  const { items, error, onRefresh, onLoadMore } = queue;
  const prefetch = usePrefetch('getIdea');
  const [chosenId, setChosenId] = useState<string>();
  const current = items?.find(({ id }) => id === chosenId) ?? items?.[0];
  // An idea that joins the queue must not take the place of the one being read.
  if (current && current.id !== chosenId) setChosenId(current.id);
  const others = items?.filter((card) => card !== current) ?? [];
  const nextId = others[0]?.id;

  useEffect(() => {
    if (nextId) prefetch(nextId);
  }, [nextId, prefetch]);
  const needsNextPage = items?.length === 0 && onLoadMore !== undefined;
  useEffect(() => {
    if (needsNextPage) onLoadMore?.();
  }, [needsNextPage, onLoadMore]);

  if (!current) {
    const isEmpty = items !== undefined && !needsNextPage;
    return (
      <Screen>
        <ErrorNotice error={error} onRetry={onRefresh} />
        {!error && !isEmpty && <Skeleton count={1} />}
        {!error && isEmpty && (
          <EmptyState
            icon="check-circle"
            title={t('queue.empty')}
            hint={t('queue.emptyHint')}
            action={toFeed}
          />
        )}
      </Screen>
    );
  }

  const count = others.length + 1;
  const position = (
    <Text variant="meta">
      {t(onLoadMore ? 'queue.positionMore' : 'queue.position', { count })}
    </Text>
  );
  if (isSplit)
    return (
      <View style={styles.split}>
        <QueueList
          cards={items ?? []}
          openId={current.id}
          onOpen={setChosenId}
          header={position}
          footer={<ShowMore list={queue} />}
        />
        <VotePage key={current.id} card={current} />
      </View>
    );
  return (
    <VotePage key={current.id} card={current} header={position}>
      {others.length > 0 && (
        <Panel title={t('queue.upNext')}>
          {others.map(({ id, title, teamName }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={teamName}
              onPress={() => setChosenId(id)}
            />
          ))}
        </Panel>
      )}
      <ShowMore list={queue} />
    </VotePage>
  );
}
