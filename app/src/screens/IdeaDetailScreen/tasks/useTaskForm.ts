import {
  taskFieldsSchema,
  type Idea,
  type Task,
  type TaskFields,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { latest } from '../../../api/latest';
import { useAddTaskMutation, useChangeTaskMutation } from '../../../api/tasks';
import { formatCalendarDate } from '../../../helpers/format';
import { mergeLine } from '../../../helpers/mergeText';
import { useCreate, type Creation } from '../../../hooks/useCreate';
import { useEdit } from '../../../hooks/useEdit';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';

type TaskForm = {
  control: Control<TaskFields>;
  keepText: (text: string) => void;
  save: () => void;
  request: Submission;
  creation: Creation<TaskFields, Task>;
  twoVersions: ReactElement | null;
};

export function useTaskForm(
  { id: ideaId, people }: Idea,
  task: Task | undefined,
  onSaved: () => void,
): TaskForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, keep] = useSavedFields(`task:${task?.id ?? ideaId}`);
  // Text that outlived the app was written over what the task said then.
  const [seen] = useState(task && { ...task, text: typed?.base ?? task.text });
  const [addTask] = useAddTaskMutation();
  const [changeTask] = useChangeTaskMutation();

  const edit = useEdit<TaskFields>({
    fields: {
      text: { label: t('tasks.text'), merge: mergeLine },
      assigneeId: {
        label: t('tasks.assignee'),
        describe: (assigneeId) =>
          people.find(({ id }) => id === assigneeId)?.displayName ??
          t('tasks.nobody'),
      },
      teamId: { label: t('tasks.assignee') },
      dueDate: {
        label: t('tasks.dueDate'),
        describe: (date) => (date ? formatCalendarDate(date) : ''),
      },
    },
    send: (change, id) => changeTask({ id, ideaId, change }).unwrap(),
    latest: (id) => dispatch(latest.task(ideaId, id)),
  });
  const creation = useCreate(`create-task:${ideaId}`, {
    send: (fields: TaskFields, id) =>
      addTask({ id, ideaId, ...fields }).unwrap(),
    amend: edit.save,
  });

  const start = task ?? creation.unanswered;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: {
      text: typed?.text ?? start?.text ?? '',
      assigneeId: start?.assigneeId ?? null,
      teamId: start?.teamId ?? null,
      dueDate: start?.dueDate ?? null,
    },
  });
  const [submit, request] = useSubmit(async (fields: TaskFields) => {
    await (seen ? edit.save(seen, fields) : creation.create(fields));
    keep(undefined);
    onSaved();
  });

  return {
    control,
    keepText: (text) =>
      keep(text ? { text, ...(seen && { base: seen.text }) } : undefined),
    save: () => void handleSubmit(submit)(),
    request,
    creation,
    twoVersions: edit.twoVersions,
  };
}
