import type { InboxEntry } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetInboxInfiniteQuery,
  useMarkAllReadMutation,
  useMarkReadMutation,
} from '../../api/inbox';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { openNotice } from '../../helpers/inboxNotice';
import { useOnline } from '../../hooks/useOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { useBackToFeedAction } from '../../hooks/useBackToFeedAction';
import { EntryCard } from './EntryCard';
import { styles } from './styles';

export function InboxList(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { t } = useTranslation();
  const online = useOnline();
  const toFeed = useBackToFeedAction();
  const query = useGetInboxInfiniteQuery();
  const list = usePagedList(query);
  const [markRead] = useMarkReadMutation();
  const [markAllRead, markingAll] = useMarkAllReadMutation();
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;

  const renderItem = useCallback(
    (entry: InboxEntry) => (
      <EntryCard
        entry={entry}
        onPress={() => {
          if (!entry.read) void markRead(entry.id);
          openNotice(navigation, entry);
        }}
      />
    ),
    [markRead, navigation],
  );

  return (
    <PagedList
      {...list}
      renderItem={renderItem}
      header={
        unreadCount > 0 && (
          <>
            <View style={styles.summary}>
              <Text variant="strong">
                {unreadCount > 99
                  ? t('inbox.manyUnread')
                  : t('inbox.unread', { count: unreadCount })}
              </Text>
              <Button
                variant="quiet"
                icon="check"
                label={t('inbox.markAll')}
                busy={markingAll.isLoading}
                disabled={!online}
                onPress={markAllRead}
              />
            </View>
            <ErrorNotice error={markingAll.error} />
          </>
        )
      }
      empty={
        <EmptyState
          icon="inbox"
          title={t('inbox.empty')}
          hint={t('inbox.emptyHint')}
          action={toFeed}
        />
      }
    />
  );
}
