import { whyNotRedeemable, type Reward } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { colors } from '../../theme';
import { styles } from './styles';

type Props = { reward: Reward; balance: number; onRedeem: () => void };

export function RewardCard({ reward, balance, onRedeem }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [unmet] = whyNotRedeemable(reward, balance);
  const kind = t(`score.kinds.${reward.kind}`);
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="title">{reward.name}</Text>
          <Text variant="meta">
            {reward.stock
              ? t('score.stockLeft', { kind, count: reward.stock })
              : kind}
          </Text>
        </View>
        <Text variant="strong" color={colors.accent}>
          {t('common.points', { count: reward.cost })}
        </Text>
      </View>
      {reward.description ? <Text>{reward.description}</Text> : null}
      <Button
        label={t('score.redeem')}
        accessibilityLabel={t('score.redeemReward', { name: reward.name })}
        disabledReason={unmet?.message ?? offlineReason}
        onPress={onRedeem}
      />
    </Card>
  );
}
