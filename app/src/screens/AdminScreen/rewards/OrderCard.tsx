import type { Order, SettleBody } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OrderHeading } from '../../../components/OrderHeading';
import { OrderStatusPill } from '../../../components/OrderStatusPill';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import { BuyerRecord } from './BuyerRecord';

type Props = { order: Order; onSettle: (status: SettleBody['status']) => void };

export function OrderCard({ order, onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { person } = order;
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
        subtitle={person.email ?? person.employeeNumber ?? undefined}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            {
              screen: 'Admin',
              params: {
                screen: 'AdminPerson',
                params: { id: person.id },
                initial: false,
              },
            },
            { pop: true },
          )
        }
      />
      <BuyerRecord order={order} />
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
