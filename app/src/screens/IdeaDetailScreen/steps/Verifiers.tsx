import { CONFIRMS_NEEDED, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNudgeVerifierMutation } from '../../../api/ideas';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../hooks/useOnline';
import { styles } from '../styles';
import { VoteList } from './VoteList';

const FIRST_CANDIDATES = 3;

type Props = { idea: Idea };

function Candidates({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [nudge, { error, isLoading, originalArgs }] =
    useNudgeVerifierMutation();
  const [showsAll, setShowsAll] = useState(false);
  const { candidates } = idea.voting;
  const shown = showsAll ? candidates : candidates.slice(0, FIRST_CANDIDATES);
  return (
    <View>
      <Text variant="strong">{t('voting.candidates')}</Text>
      {shown.map((person) => (
        <ListRow
          key={person.id}
          leading={<Avatar person={person} />}
          title={person.displayName}
          trailing={
            person.nudgedToday ? (
              <Text variant="meta">{t('voting.nudged')}</Text>
            ) : (
              <Button
                variant="quiet"
                label={t('voting.nudge')}
                accessibilityLabel={t('voting.nudgeName', {
                  name: person.displayName,
                })}
                disabled={!online}
                busy={isLoading && originalArgs?.userId === person.id}
                onPress={() =>
                  void nudge({ ideaId: idea.id, userId: person.id })
                }
              />
            )
          }
        />
      ))}
      <ErrorNotice error={error} />
      {shown.length < candidates.length && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

/** Who has confirmed, who could, and why the idea waits when it does. */
export function Verifiers({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    votes,
    confirmCount,
    openToOrganization,
    tooFewVerifiers,
    candidates,
  } = idea.voting;
  const isWaiting = confirmCount < CONFIRMS_NEEDED;
  return (
    <View style={styles.divided}>
      <View style={styles.wrap}>
        <Text variant="title">{t('voting.peers')}</Text>
        <Pill
          tone={isWaiting ? 'warning' : 'success'}
          label={t('voting.tally', {
            count: confirmCount,
            needed: CONFIRMS_NEEDED,
          })}
        />
      </View>
      {isWaiting &&
        (tooFewVerifiers ? (
          <Banner tone="warning" icon="clock" message={t('voting.tooFew')} />
        ) : (
          <Text variant="meta">
            {(idea.verifyResult === null || idea.sentBack) &&
              `${t('voting.awaitsResult')} `}
            {t(
              openToOrganization
                ? 'voting.openToEveryone'
                : 'voting.openToTeam',
              {
                team: idea.teamName,
              },
            )}
          </Text>
        ))}
      <VoteList votes={votes} />
      {isWaiting && idea.can.nudge && candidates.length > 0 && (
        <Candidates idea={idea} />
      )}
    </View>
  );
}
