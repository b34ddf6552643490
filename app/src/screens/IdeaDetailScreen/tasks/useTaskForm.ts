import { taskFieldsSchema, type Task, type TaskFields } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useAddTaskMutation, useChangeTaskMutation } from '../../../api/tasks';
import { changedFields } from '../../../helpers/changedFields';
import { newId } from '../../../helpers/newId';
import { useSavedFields } from '../../../hooks/useSavedFields';

type TaskForm = {
  control: Control<TaskFields>;
  keepText: (text: string) => void;
  save: () => void;
  isSaving: boolean;
  error: unknown;
};

export function useTaskForm(
  ideaId: string,
  task: Task | undefined,
  onSaved: () => void,
): TaskForm {
  const [id] = useState(() => task?.id ?? newId());
  const [typed, keep] = useSavedFields(`task:${task?.id ?? ideaId}`);
  const [add, adding] = useAddTaskMutation();
  const [change, changing] = useChangeTaskMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: {
      text: typed?.text ?? task?.text ?? '',
      assigneeId: task?.assigneeId ?? null,
      dueDate: task?.dueDate ?? null,
    },
  });

  const save = handleSubmit(async (fields) => {
    // Only what differs is sent, so that two people can change different parts of one task.
    const result = await (task
      ? change({ id, ideaId, change: changedFields(task, fields) })
      : add({ id, ideaId, ...fields }));
    if (result.error) return;
    keep(undefined);
    onSaved();
  });

  const { isLoading, error } = task ? changing : adding;
  return {
    control,
    keepText: (text) => keep(text ? { text } : undefined),
    save: () => void save(),
    isSaving: isLoading,
    error,
  };
}
