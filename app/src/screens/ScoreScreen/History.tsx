import type { PointEntry } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPointsInfiniteQuery } from '../../api/rewards';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { formatNumber, formatRelativeTime } from '../../helpers/format';
import { usePagedList } from '../../hooks/usePagedList';
import { colors } from '../../theme';

const icons: Record<PointEntry['reason'], IconName> = {
  step_advanced: 'chevrons-right',
  verified_peer: 'check-circle',
  completed: 'award',
  redemption: 'gift',
  refund: 'rotate-ccw',
};

function HistoryLine({ entry }: { entry: PointEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { ideaId, amount } = entry;
  const reason = t(`score.reasons.${entry.reason}`, {
    step: entry.step ? t(`steps.${entry.step}`) : '',
  });
  return (
    <ListRow
      icon={icons[entry.reason]}
      title={entry.ideaTitle ?? entry.rewardName ?? reason}
      subtitle={`${reason} · ${formatRelativeTime(entry.createdAt)}`}
      trailing={
        <Text variant="title" color={amount < 0 ? colors.text : colors.success}>
          {amount < 0 ? '−' : '+'}
          {formatNumber(Math.abs(amount))}
        </Text>
      }
      onPress={
        ideaId
          ? () => navigation.navigate('IdeaDetail', { id: ideaId })
          : undefined
      }
    />
  );
}

type Props = { header: ReactNode };

export function History({ header }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...usePagedList<PointEntry>(useGetPointsInfiniteQuery())}
      header={header}
      gap={0}
      renderItem={(entry) => <HistoryLine entry={entry} />}
      empty={
        <EmptyState
          icon="award"
          title={t('score.noHistory')}
          hint={t('score.noHistoryHint')}
        />
      }
    />
  );
}
