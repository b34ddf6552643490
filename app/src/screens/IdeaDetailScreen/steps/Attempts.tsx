import type { Attempt } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Result, Trial } from '../../../components/Evidence';
import { Icon } from '../../../components/Icon';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeTime } from '../../../helpers/format';
import { styles } from '../styles';
import { VoteList } from './VoteList';

type Props = { attempts: Attempt[] };

/** Why the latest attempt was sent back. */
export function RejectNotice({ attempts }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reject = attempts[0]?.votes.find(({ vote }) => vote === 'reject');
  if (!reject) return null;
  return (
    <Banner
      tone="warning"
      icon="corner-up-left"
      title={t('voting.sentBack', { name: reject.verifier.displayName })}
      message={reject.comment ?? t('voting.noReason')}
    >
      <Text variant="meta">{t('voting.newTrial')}</Text>
    </Banner>
  );
}

function EarlierAttempt({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.group}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <View style={styles.grow}>
          <Text variant="strong">
            {t('voting.attempt', { number: attempt.round })}
          </Text>
          <Text variant="meta">
            {t(`voting.outcome_${attempt.outcome}`, {
              when: formatRelativeTime(attempt.endedAt),
            })}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <>
          <Trial of={attempt} />
          <Result of={attempt} />
          <VoteList votes={attempt.votes} />
        </>
      )}
    </View>
  );
}

export function Attempts({ attempts }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (attempts.length === 0) return null;
  return (
    <Panel testID="attempts" title={t('voting.attempts')}>
      {attempts.map((attempt) => (
        <EarlierAttempt key={attempt.round} attempt={attempt} />
      ))}
    </Panel>
  );
}
