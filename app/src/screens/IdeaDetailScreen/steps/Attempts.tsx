import { isOfRejectedAttempt, type Attempt, type Idea } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetAttemptsInfiniteQuery } from '../../../api/attempts';
import { Banner } from '../../../components/Banner';
import { Result, Trial } from '../../../components/Evidence';
import { Icon } from '../../../components/Icon';
import { PicturePair } from '../../../components/media/BeforeAfter';
import { Gallery } from '../../../components/media/Gallery';
import type { MediaEdits } from '../../../components/media/viewer/MediaActions';
import { Panel } from '../../../components/Panel';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeTime } from '../../../helpers/format';
import { pairOf } from '../../../helpers/media/pairing';
import { useOnline } from '../../../hooks/useOnline';
import { useAppSelector } from '../../../hooks/useStore';
import { useUploads } from '../../../hooks/useUploads';
import { useCaptionEdit } from '../media/useCaptionEdit';
import { styles } from '../styles';
import { VoteList } from './VoteList';

type Props = { attempts: Attempt[] };

/** Why the latest attempt was sent back. */
export function RejectNotice({ attempts }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reject = attempts[0]?.votes.find(({ vote }) => vote === 'reject');
  if (!reject) return null;
  return (
    <Banner
      tone="warning"
      icon="corner-up-left"
      title={t('voting.sentBack', { name: reject.verifier.displayName })}
      message={reject.comment ?? t('voting.noReason')}
    />
  );
}

type AttemptProps = { idea: Idea; attempt: Attempt };

/** The pair that its verifiers saw, and the other files that a reject left with it. */
function AttemptPictures({ idea, attempt }: AttemptProps): ReactElement {
  const { withdraw } = useUploads(idea.id);
  const edits: MediaEdits = {
    online: useOnline(),
    ...useCaptionEdit(idea.id),
    remove: async ({ id }, reason) => withdraw(id, reason),
  };
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);
  const media = idea.media.filter(({ id }) => !(id in withdrawnIds));
  const pair = pairOf({ ...attempt, media });
  const others = media.filter(
    (file) =>
      file.round === attempt.round &&
      isOfRejectedAttempt(file, idea) &&
      !Object.values(pair).includes(file),
  );
  return (
    <>
      <PicturePair {...pair} edits={edits} />
      <Gallery media={others} edits={edits} />
    </>
  );
}

function EarlierAttempt({ idea, attempt }: AttemptProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.group}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <View style={styles.grow}>
          <Text variant="strong">
            {t('voting.attempt', { number: attempt.round })}
          </Text>
          <Text variant="meta">
            {t(`voting.outcome_${attempt.outcome}`, {
              when: formatRelativeTime(attempt.endedAt),
            })}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <>
          <AttemptPictures idea={idea} attempt={attempt} />
          <Trial of={attempt} />
          <Result of={attempt} />
          <VoteList votes={attempt.votes} />
        </>
      )}
    </View>
  );
}

/** The idea comes with its latest attempts. Earlier ones are fetched on request. */
export function Attempts({ idea }: { idea: Idea }): ReactElement | null {
  const { t } = useTranslation();
  const [isAsked, setAsked] = useState(false);
  const { data, error, isFetching, hasNextPage, fetchNextPage } =
    useGetAttemptsInfiniteQuery(idea.id, { skip: !isAsked });
  const fetched = data?.pages.flatMap(({ items }) => items) ?? [];
  const byRound = new Map(
    [...fetched, ...idea.attempts].map((attempt) => [attempt.round, attempt]),
  );
  const attempts = [...byRound.values()].sort((a, b) => b.round - a.round);
  // The first page only repeats what came with the idea.
  const hasOnlyRepeats = hasNextPage && data?.pages.length === 1;
  useEffect(() => {
    if (hasOnlyRepeats) void fetchNextPage();
  }, [hasOnlyRepeats, fetchNextPage]);
  const loadMore = () => (isAsked ? fetchNextPage() : setAsked(true));
  if (attempts.length === 0) return null;
  return (
    <Panel testID="attempts" title={t('voting.attempts')}>
      {attempts.map((attempt) => (
        <EarlierAttempt key={attempt.round} idea={idea} attempt={attempt} />
      ))}
      {attempts.length < idea.round - 1 && (
        <ShowMore
          list={{
            error,
            onRefresh: loadMore,
            onLoadMore: error ? undefined : loadMore,
            loadingMore: isFetching,
          }}
        />
      )}
    </Panel>
  );
}
