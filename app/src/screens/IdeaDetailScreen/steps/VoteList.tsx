import type { Verification } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../helpers/format';
import { colors } from '../../../theme';

type Props = { votes: (Verification & { counts?: boolean })[] };

const marks = {
  confirm: { name: 'check-circle', color: colors.success },
  reject: { name: 'x-circle', color: colors.danger },
} as const;

export function VoteList({ votes }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (votes.length === 0) return null;
  return (
    <View>
      {votes.map(
        ({ id, verifier, vote, comment, createdAt, counts = true }) => (
          <View key={id}>
            <ListRow
              leading={<Avatar person={verifier} />}
              title={verifier.displayName}
              subtitle={
                counts
                  ? t(`voting.${vote}edWhen`, {
                      when: formatRelativeTime(createdAt),
                    })
                  : t('voting.notCounted')
              }
              trailing={counts ? <Icon {...marks[vote]} /> : null}
            />
            {comment ? <Text selectable>“{comment}”</Text> : null}
          </View>
        ),
      )}
    </View>
  );
}
