import type { PointEntry } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { formatChange, formatRelativeTime } from '../../helpers/format';
import { colors } from '../../theme';

const icons: Record<PointEntry['reason'], IconName> = {
  step_advanced: 'chevrons-right',
  verified_peer: 'check-circle',
  completed: 'award',
  redemption: 'gift',
  refund: 'rotate-ccw',
  adjustment: 'sliders',
};

type Props = { entry: PointEntry };

export function HistoryLine({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { ideaId, amount } = entry;
  const reason = t(`score.reasons.${entry.reason}`, {
    step: entry.step ? t(`steps.${entry.step}`) : '',
    name: entry.adjustedBy?.displayName ?? '',
  });
  return (
    <ListRow
      icon={icons[entry.reason]}
      title={entry.ideaTitle ?? entry.rewardName ?? entry.note ?? reason}
      subtitle={`${reason} · ${formatRelativeTime(entry.createdAt)}`}
      trailing={
        <Text variant="title" color={amount < 0 ? colors.text : colors.success}>
          {formatChange(amount)}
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
