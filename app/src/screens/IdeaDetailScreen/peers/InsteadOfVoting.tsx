import { newQuestionBodySchema, type Idea } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useAskQuestionMutation,
  usePassIdeaMutation,
} from '../../../api/peerReview';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import { showToast } from '../../../helpers/toast';
import { useOnline } from '../../../hooks/useOnline';
import { useSubmit } from '../../../hooks/useSubmit';
import { StatementSheet } from './StatementSheet';
import { styles } from './styles';

type Props = { idea: Idea };

/** A verifier's two quiet ways out: to ask first, or to leave it to others. */
export function InsteadOfVoting({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const [askQuestion] = useAskQuestionMutation();
  const [passIdea] = usePassIdeaMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { id: ideaId, round, peerCan } = idea;
  const [pass, passing] = useSubmit(async () => {
    await passIdea({ ideaId, round }).unwrap();
    showToast(t('questions.passSent'));
  });
  if (!peerCan.ask) return null;

  return (
    <View style={styles.statement}>
      {idea.passedByMe && (
        <Text variant="meta" centered>
          {t('questions.passed')}
        </Text>
      )}
      <View style={styles.options}>
        <Button
          variant="quiet"
          icon="help-circle"
          label={t('questions.ask')}
          style={styles.option}
          onPress={() => setIsAsking(true)}
        />
        {peerCan.pass && (
          <Button
            variant="quiet"
            icon="corner-up-right"
            label={t('questions.pass')}
            style={styles.option}
            busy={passing.isLoading}
            disabled={!online}
            onPress={() => void pass()}
          />
        )}
      </View>
      {peerCan.pass && <ErrorNotice error={passing.error} />}
      {isAsking && (
        <StatementSheet
          formId={`question:${ideaId}`}
          title={t('questions.ask')}
          message={t('questions.askMessage')}
          label={t('questions.field')}
          rule={newQuestionBodySchema.shape.text}
          confirmLabel={t('questions.send')}
          sentMessage={t('questions.sent')}
          onSend={(text, id) => askQuestion({ ideaId, id, text }).unwrap()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
