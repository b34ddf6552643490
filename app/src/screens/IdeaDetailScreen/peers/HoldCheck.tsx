import type { Check, Idea, RelatedIdea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { StepPill } from '../../../components/StepPill';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import {
  formatCalendarDate,
  formatRelativeTime,
  toCalendarDate,
} from '../../../helpers/format';
import { Attachments } from '../media/Attachments';
import { HoldCheckActions } from './HoldCheckActions';
import { styles } from './styles';
import { useCheckForm } from './useCheckForm';

const MARKS = {
  held: { tone: 'success', icon: 'check' },
  slipped: { tone: 'warning', icon: 'trending-down' },
} as const;

type Props = { idea: Idea };

function RelatedRow({ title, idea }: { title: string; idea: RelatedIdea }) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      title={title}
      subtitle={idea.title}
      trailing={<StepPill step={idea.step} />}
      onPress={() => navigation.push('IdeaDetail', { id: idea.id })}
    />
  );
}

function CheckRow({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation();
  const { id, ideaId, author, outcome, comment } = check;
  const form = useCheckForm(ideaId);
  const isUnanswered = form.unansweredId === id;
  const finish = useEffectEvent(() => form.finish(check));
  useEffect(() => {
    if (isUnanswered) finish();
  }, [isUnanswered]);
  return (
    <View style={styles.statement}>
      <ListRow
        leading={<Avatar person={author} />}
        title={author.displayName}
        subtitle={t(`hold.found.${outcome}`, {
          when: formatRelativeTime(check.createdAt),
        })}
      />
      <Attachments
        ideaId={ideaId}
        parent={{ type: 'check', id }}
        media={check.media}
      />
      {comment ? <Text selectable>“{comment}”</Text> : null}
    </View>
  );
}

function CheckUnasked({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <View style={styles.statement}>
      <HoldCheckActions idea={idea} />
    </View>
  ) : (
    <Button
      variant="quiet"
      icon="eye"
      label={t('hold.check')}
      onPress={() => setIsOpen(true)}
    />
  );
}

function Hold({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  if (!idea.hold) return null;
  const { dueAt, askedOfMe, outcome, checks, followUps } = idea.hold;

  // Whoever is asked has the two answers as the page's main action.
  if (askedOfMe)
    return (
      <Panel testID="hold" title={t('hold.title')}>
        <Text>{t('hold.yourTurn')}</Text>
      </Panel>
    );
  if (!outcome) {
    if (idea.peerCan.check) return <CheckUnasked idea={idea} />;
    if (idea.archived) return null;
    const date = formatCalendarDate(toCalendarDate(new Date(dueAt)));
    return <Text variant="meta">{t('hold.notDue', { date })}</Text>;
  }
  return (
    <Panel
      testID="hold"
      title={t('hold.title')}
      action={
        <View style={styles.outcome}>
          <Pill {...MARKS[outcome]} label={t(`hold.outcome.${outcome}`)} />
        </View>
      }
    >
      {checks.map((check) => (
        <CheckRow key={check.id} check={check} />
      ))}
      {followUps.map((followUp) => (
        <RelatedRow
          key={followUp.id}
          title={t('hold.followUpRow')}
          idea={followUp}
        />
      ))}
      {idea.peerCan.followUp && (
        <Button
          variant={followUps.length > 0 ? 'quiet' : 'secondary'}
          icon="plus"
          label={t('hold.followUp')}
          onPress={() => navigation.push('NewIdea', { followsIdeaId: idea.id })}
        />
      )}
      {idea.peerCan.check && <CheckUnasked idea={idea} />}
    </Panel>
  );
}

/** Whether a done idea still works, and the links between a slip and its follow-ups. */
export function HoldCheck({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Hold idea={idea} />
      {idea.follows && (
        <Panel>
          <RelatedRow title={t('hold.follows')} idea={idea.follows} />
        </Panel>
      )}
    </>
  );
}
