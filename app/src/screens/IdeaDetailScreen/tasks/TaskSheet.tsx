import type { Task } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteTaskMutation } from '../../../api/tasks';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormTextField';
import { RequestSheet } from '../../../components/RequestSheet';
import { UnansweredNotice } from '../../../components/UnansweredNotice';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { HolderField } from './HolderField';
import { useTaskForm, type TaskIdea } from './useTaskForm';

type Props = { idea: TaskIdea; task?: Task; onClose: () => void };

/** Adds a task, or changes or deletes the given one. */
export function TaskSheet({ idea, task, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, holder, keepText, save, request, creation, twoVersions } =
    useTaskForm(idea, task, onClose);
  const { isDirty } = useFormState({ control });
  const offlineReason = useOfflineReason();
  const [deleteTask] = useDeleteTaskMutation();
  const [isAsking, setIsAsking] = useState(false);

  // Keep a new task's text. Drop an abandoned edit, which would hide a colleague's later change.
  const close = () => {
    if (task) keepText('');
    onClose();
  };

  return (
    <ConfirmSheet
      visible
      title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')}
      confirmLabel={t('common.save')}
      busy={request.isLoading}
      disabledReason={offlineReason}
      error={request.error}
      hasEdits={task && isDirty}
      onConfirm={save}
      onClose={close}
    >
      {!task && (
        <UnansweredNotice
          name={creation.unanswered?.text}
          onStartAnother={creation.startAnother}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('tasks.text')}
        autoFocus={!task}
        onChangeText={keepText}
      />
      <HolderField
        {...holder}
        people={idea.people.filter(({ active }) => active !== false)}
        mayAskOthers={idea.step !== 'draft'}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            optional
            label={t('tasks.dueDate')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {task && (
        <Button
          variant="quiet"
          icon="trash-2"
          label={t('tasks.delete')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {task && isAsking && (
        <RequestSheet
          danger
          title={t('tasks.deleteTitle')}
          message={task.text}
          confirmLabel={t('common.delete')}
          disabledReason={offlineReason}
          onSubmit={() =>
            deleteTask({ id: task.id, ideaId: idea.id }).unwrap().then(close)
          }
          onClose={() => setIsAsking(false)}
        />
      )}
      {twoVersions}
    </ConfirmSheet>
  );
}
