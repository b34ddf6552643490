import { whyNotRedeemable, type Reward } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { colors } from '../../theme';

type Props = { reward: Reward; balance: number; onRedeem: () => void };

export function RewardCard({ reward, balance, onRedeem }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [unmet] = whyNotRedeemable(reward, balance);
  const kind = t(`score.kinds.${reward.kind}`);
  return (
    <Card>
      <CardHeading
        title={reward.name}
        facts={
          reward.stock
            ? [kind, t('score.stockLeft', { count: reward.stock })]
            : [kind]
        }
      >
        <Text variant="strong" color={colors.accent}>
          {t('common.points', { count: reward.cost })}
        </Text>
      </CardHeading>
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
