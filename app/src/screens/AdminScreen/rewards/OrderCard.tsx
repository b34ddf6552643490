import type { Order, SettleBody } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { ListRow } from '../../../components/ListRow';
import { OrderHeading } from '../../../components/OrderHeading';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../helpers/format';

const SOURCES = ['verifiedIdeas', 'unverifiedIdeas', 'votes'] as const;

type Props = { order: Order; onSettle: (status: SettleBody['status']) => void };

export function OrderCard({ order, onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  const { person, earned } = order;
  return (
    <Card>
      <OrderHeading order={order}>
        <OrderStatusPill status={order.status} />
        {!person.active && (
          <Pill
            tone="danger"
            icon="user-x"
            label={t('admin.people.deactivated')}
          />
        )}
      </OrderHeading>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.displayName}
        subtitle={person.email}
      />
      <Panel>
        <Text variant="label">{t('admin.orders.earned')}</Text>
        {SOURCES.map((source) => (
          <FigureLine
            key={source}
            label={t(`admin.orders.sources.${source}`)}
            figure={formatNumber(earned[source])}
          />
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
