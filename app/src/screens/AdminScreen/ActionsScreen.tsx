import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAdminActionsInfiniteQuery } from '../../api/admin';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../helpers/format';
import { usePagedList } from '../../hooks/usePagedList';

export function ActionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll={false}>
      <PagedList
        {...usePagedList(useGetAdminActionsInfiniteQuery())}
        renderItem={({ actor, summary, createdAt }) => (
          <Card>
            <Text>{summary}</Text>
            <Text variant="meta">
              {actor.displayName} · {formatDateTime(createdAt)}
            </Text>
          </Card>
        )}
        empty={
          <EmptyState
            icon="list"
            title={t('admin.actions.empty')}
            hint={t('admin.actions.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
