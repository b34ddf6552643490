import type { Order, SettleBody } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatNumber, formatRelativeTime } from '../../../helpers/format';
import { styles } from '../styles';

const SOURCES = ['verifiedIdeas', 'unverifiedIdeas', 'votes'] as const;

type Props = { order: Order; onSettle: (status: SettleBody['status']) => void };

export function OrderCard({ order, onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  const { person, earned } = order;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="title">{order.rewardName}</Text>
          <Text variant="meta">
            {t('common.points', { count: order.cost })} ·{' '}
            {formatRelativeTime(order.createdAt)}
          </Text>
        </View>
        {!person.active && (
          <Pill
            tone="danger"
            icon="user-x"
            label={t('admin.people.deactivated')}
          />
        )}
      </View>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.displayName}
        subtitle={person.email}
      />
      <Panel>
        <Text variant="label">{t('admin.orders.earned')}</Text>
        {SOURCES.map((source) => (
          <View key={source} accessible style={styles.heading}>
            <Text variant="meta" style={styles.words}>
              {t(`admin.orders.sources.${source}`)}
            </Text>
            <Text variant="label">{formatNumber(earned[source])}</Text>
          </View>
        ))}
      </Panel>
      {order.note ? <Text selectable>{order.note}</Text> : null}
      {order.status === 'pending' && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('admin.orders.actions.refused')}
            onPress={() => onSettle('refused')}
          />
          <Button
            label={t('admin.orders.actions.fulfilled')}
            disabledReason={!order.canFulfil && t('admin.orders.own')}
            onPress={() => onSettle('fulfilled')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
