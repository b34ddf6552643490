import { answerBodySchema, type Idea, type Question } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnswerQuestionMutation } from '../../../api/peerReview';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../helpers/format';
import { InsteadOfVoting } from './InsteadOfVoting';
import { StatementSheet } from './StatementSheet';
import { styles } from './styles';

type Props = { idea: Idea };
type RowProps = { question: Question; currentRound: number };

function QuestionRow({ question, currentRound }: RowProps): ReactElement {
  const { t } = useTranslation();
  const [answerQuestion] = useAnswerQuestionMutation();
  const [isAnswering, setIsAnswering] = useState(false);
  const { id, ideaId, round, answer, canAnswer } = question;
  const name = question.author.displayName;
  const when = formatRelativeTime(question.createdAt);
  return (
    <View style={styles.statement}>
      <Text variant="meta">
        {round === currentRound
          ? t('questions.asked', { name, when })
          : t('questions.askedEarlier', { name, when, round })}
      </Text>
      <Text selectable variant="strong">
        {question.text}
      </Text>
      {answer && (
        <View style={styles.answer}>
          <Text variant="meta">
            {t('questions.answered', {
              name: answer.author.displayName,
              when: formatRelativeTime(answer.createdAt),
            })}
          </Text>
          <Text selectable>{answer.text}</Text>
        </View>
      )}
      {!answer && !canAnswer && (
        <Text variant="meta">{t('questions.waiting')}</Text>
      )}
      {canAnswer && (
        <Button
          variant="secondary"
          icon="corner-down-right"
          label={t('questions.answer')}
          accessibilityLabel={t('questions.answerName', { name })}
          style={styles.ownWidth}
          onPress={() => setIsAnswering(true)}
        />
      )}
      {isAnswering && (
        <StatementSheet
          formId={`answer:${id}`}
          title={t('questions.answerName', { name })}
          message={question.text}
          label={t('questions.answerField')}
          rule={answerBodySchema.shape.text}
          confirmLabel={t('questions.send')}
          sentMessage={t('questions.answerSent')}
          onSend={(text) => answerQuestion({ ideaId, id, text }).unwrap()}
          onClose={() => setIsAnswering(false)}
        />
      )}
    </View>
  );
}

/** What verifiers have asked and heard, and for a verifier the way to ask or pass. */
export function Questions({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {idea.questions.length > 0 && (
        <Panel testID="questions" title={t('questions.title')}>
          {idea.questions.map((question) => (
            <QuestionRow
              key={question.id}
              question={question}
              currentRound={idea.round}
            />
          ))}
        </Panel>
      )}
      <InsteadOfVoting idea={idea} />
    </>
  );
}
