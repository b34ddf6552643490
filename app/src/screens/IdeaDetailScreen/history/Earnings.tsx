import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';

type Props = { earnings: Idea['earnings'] };

export function Earnings({ earnings }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel testID="earnings" title={t('idea.earnings')}>
      {earnings.length === 0 && (
        <Text variant="meta">{t('idea.noEarnings')}</Text>
      )}
      <View role="list">
        {earnings.map(({ person, amount, asVerifier }) => (
          <View key={`${person.id} ${asVerifier}`} role="listitem">
            <ListRow
              leading={<Avatar person={person} />}
              title={person.displayName}
              subtitle={asVerifier ? t('idea.asVerifier') : undefined}
              trailing={
                <Text variant="title" color={colors.success}>
                  {t('idea.plus', { count: amount })}
                </Text>
              }
            />
          </View>
        ))}
      </View>
    </Panel>
  );
}
