import { feedFilterSchema, type FeedFilter } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Segmented } from '../../components/Segmented';
import type { RootNavigation } from '../../constants/routes';
import { useFeed, type FeedRow } from '../../hooks/useFeed';
import { DraftCard } from './DraftCard';
import { FeedCard } from './FeedCard';
import { InterruptedPick } from './InterruptedPick';
import { ParkedComments } from './ParkedComments';
import { StrandedUploads } from './StrandedUploads';
import { FLOATING_SPACE, styles } from './styles';
import { Withdrawals } from './Withdrawals';

function renderRow(row: FeedRow): ReactElement {
  return 'onDevice' in row ? (
    <DraftCard key={row.id} id={row.id} thumbnailUrl={row.thumbnailUrl} />
  ) : (
    <FeedCard idea={row} />
  );
}

type Props = {
  /** Above the filters. */
  lead?: ReactNode;
};

export function FeedList({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const feed = useFeed(filter);
  const newIdea = {
    label: t('feed.newIdea'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewIdea'),
  } as const;
  const invitesFirstIdea = filter !== 'verify' && feed.items?.length === 0;

  return (
    <>
      {/* Before the list, so that a keyboard or a screen reader reaches it without passing every card. */}
      <View style={styles.overlay}>
        <View style={styles.floating}>
          <IconButton
            icon="camera"
            label={t('feed.cameraFirst')}
            onPress={() => navigation.navigate('NewIdea', { camera: true })}
            style={styles.camera}
          />
          {!invitesFirstIdea && <Button variant="floating" {...newIdea} />}
        </View>
      </View>
      <PagedList
        {...feed}
        renderItem={renderRow}
        bottomSpace={FLOATING_SPACE}
        header={
          <>
            <ParkedComments />
            <Withdrawals />
            <StrandedUploads listed={feed.items} />
            <InterruptedPick />
            {lead}
            <Segmented
              label={t('feed.filter')}
              options={feedFilterSchema.options.map((value) => ({
                value,
                label: t(`feed.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={
          <EmptyState
            icon={filter === 'verify' ? 'check-circle' : 'zap'}
            title={t(`feed.empty.${filter}`)}
            hint={t(`feed.emptyHint.${filter}`)}
            action={invitesFirstIdea ? newIdea : undefined}
          />
        }
      />
    </>
  );
}
