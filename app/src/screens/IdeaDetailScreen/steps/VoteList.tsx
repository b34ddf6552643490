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
import { Attachments } from '../media/Attachments';
import { styles } from '../peers/styles';

type Vote = Verification & { counts?: boolean };
type Props = { votes: Vote[] };

const marks = {
  confirm: { name: 'check-circle', color: colors.success },
  reject: { name: 'x-circle', color: colors.danger },
} as const;

function VoteRow({ counts = true, ...cast }: Vote): ReactElement {
  const { t } = useTranslation();
  const { id, verifier, vote, basis, comment } = cast;
  const when = formatRelativeTime(cast.createdAt);
  const how =
    vote === 'confirm' && basis
      ? t(`voting.basisWhen.${basis}`, { when })
      : t(`voting.${vote}edWhen`, { when });
  return (
    <View style={styles.statement}>
      <ListRow
        leading={<Avatar person={verifier} />}
        title={verifier.displayName}
        subtitle={counts ? how : t('voting.notCounted')}
        trailing={counts ? <Icon {...marks[vote]} /> : null}
      />
      <Attachments
        ideaId={cast.ideaId}
        parent={{ type: 'vote', id }}
        media={cast.media}
      />
      {comment ? <Text selectable>“{comment}”</Text> : null}
    </View>
  );
}

/** Who voted, how they knew, and what they showed and said. */
export function VoteList({ votes }: Props): ReactElement | null {
  if (votes.length === 0) return null;
  return (
    <View>
      {votes.map((vote) => (
        <VoteRow key={vote.id} {...vote} />
      ))}
    </View>
  );
}
