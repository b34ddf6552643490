import type { Board } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { AskedTask } from '../IdeaDetailScreen/tasks/AskedTask';

type Props = { board: Board; limit?: number };

/** The tasks that are asked of the team. */
export function Requests({ board: { requests }, limit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {requests.items.slice(0, limit).map((task) => (
        <AskedTask key={task.id} task={task} />
      ))}
      {requests.items.length === 0 && (
        <Text variant="meta">{t('board.empty.requests')}</Text>
      )}
      {requests.hasMore && limit === undefined && (
        <Text variant="meta">{t('board.moreRequests')}</Text>
      )}
    </View>
  );
}
