import { declineTaskBodySchema, type TaskSummary } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useChangeTaskMutation,
  useDeclineTaskMutation,
  useTakeTaskMutation,
} from '../../../api/tasks';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { RequestSheet } from '../../../components/RequestSheet';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { spacing } from '../../../theme';
import { PromiseSheet } from './PromiseSheet';

type Props = { task: TaskSummary };

/** For whoever an open task is asked of: take it, promise a date, finish or decline it. */
export function TaskAnswers({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [take, taking] = useTakeTaskMutation();
  const [changeTask, finishing] = useChangeTaskMutation();
  const [decline] = useDeclineTaskMutation();
  const [sheet, setSheet] = useState<'promise' | 'decline'>();
  const { id, ideaId, text, team, taken } = task;
  const disabled = Boolean(offlineReason);
  const close = () => setSheet(undefined);

  async function finish() {
    const { error } = await changeTask({ id, ideaId, change: { done: true } });
    // These buttons leave with the tick, before the server answers.
    if (error) showToast(errorMessage(error), 'error');
    else showToast(t('tasks.finished'));
  }

  return (
    <View style={styles.answers}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('tasks.decline')}
          accessibilityLabel={t('tasks.declineLabel', { text })}
          disabled={disabled}
          onPress={() => setSheet('decline')}
        />
        {taken ? (
          <Button
            label={t('tasks.finish')}
            accessibilityLabel={t('tasks.finishLabel', { text })}
            busy={finishing.isLoading}
            disabled={disabled}
            onPress={finish}
          />
        ) : (
          <Button
            label={t('tasks.take')}
            accessibilityLabel={t('tasks.takeLabel', { text })}
            busy={taking.isLoading}
            disabled={disabled}
            onPress={() => take({ id, ideaId })}
          />
        )}
      </ButtonRow>
      {taken && (
        <Button
          variant="quiet"
          icon="calendar"
          label={t(task.promisedDate ? 'tasks.promiseAgain' : 'tasks.promise')}
          disabled={disabled}
          onPress={() => setSheet('promise')}
        />
      )}
      <ErrorNotice error={!taken && taking.error} />
      {sheet === 'promise' && <PromiseSheet task={task} onClose={close} />}
      {sheet === 'decline' && (
        <RequestSheet
          title={t('tasks.declineTitle')}
          message={
            team
              ? t('tasks.declineForTeam', { team: team.name })
              : t('tasks.declineHint')
          }
          confirmLabel={t('tasks.decline')}
          disabledReason={offlineReason}
          field={{
            label: t('tasks.declineReason'),
            optional: true,
            multiline: true,
            initial: '',
            rule: declineTaskBodySchema.shape.reason,
          }}
          onSubmit={(reason) => decline({ id, ideaId, reason }).unwrap()}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answers: { gap: spacing.xs } });
