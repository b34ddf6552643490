import {
  taskFieldsSchema,
  type IdeaCard,
  type Person,
  type Task,
  type TaskFields,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { latest } from '../../../api/latest';
import { useAddTaskMutation, useChangeTaskMutation } from '../../../api/tasks';
import { formatCalendarDate } from '../../../helpers/format';
import { mergeLine } from '../../../helpers/mergeText';
import { useCreate, type Creation } from '../../../hooks/useCreate';
import { useEdit } from '../../../hooks/useEdit';
import { useSavedFields } from '../../../hooks/useSavedFields';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import type { Holder } from './HolderField';

/** An idea, or its card, which does not say who is deactivated. */
export type TaskIdea = Pick<IdeaCard, 'id' | 'step'> & {
  people: (Person & { active?: boolean })[];
};

type TaskForm = {
  control: Control<TaskFields>;
  holder: {
    value: Holder;
    nameOf: (id: string) => string;
    onChange: (holder: Holder, name?: string) => void;
  };
  keepText: (text: string) => void;
  save: () => void;
  request: Submission;
  creation: Creation<TaskFields, Task>;
  twoVersions: ReactElement | null;
};

export function useTaskForm(
  { id: ideaId, people }: TaskIdea,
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

  // A task can go to anyone, so names are gathered from wherever they turn up.
  const teams = useTeamChoices();
  const [names] = useState(() => new Map<string, string>());
  function noteAssignee(stored: Task): Task {
    if (stored.assignee)
      names.set(stored.assignee.id, stored.assignee.displayName);
    return stored;
  }
  const nameOf = (id: string) =>
    [...people, task?.assignee].find((one) => one?.id === id)?.displayName ??
    teams.find(({ value }) => value === id)?.label ??
    names.get(id) ??
    t('tasks.colleague');
  const describe = (id: string | null) => (id ? nameOf(id) : t('tasks.nobody'));

  const edit = useEdit<TaskFields>({
    fields: {
      text: { label: t('tasks.text'), merge: mergeLine },
      assigneeId: { label: t('tasks.assignee'), describe },
      teamId: { label: t('tasks.team'), describe },
      dueDate: {
        label: t('tasks.dueDate'),
        describe: (date) => (date ? formatCalendarDate(date) : ''),
      },
    },
    send: (change, id) => changeTask({ id, ideaId, change }).unwrap(),
    latest: (id) => dispatch(latest.task(ideaId, id)).then(noteAssignee),
  });
  const creation = useCreate(`create-task:${ideaId}`, {
    send: (fields: TaskFields, id) =>
      addTask({ id, ideaId, ...fields }).unwrap(),
    amend: edit.save,
  });

  const start = task ?? creation.unanswered;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: {
      text: typed?.text ?? start?.text ?? '',
      assigneeId: start?.assigneeId ?? null,
      teamId: start?.teamId ?? null,
      dueDate: start?.dueDate ?? null,
    },
  });
  const [assigneeId, teamId] = useWatch({
    control,
    name: ['assigneeId', 'teamId'],
  });
  const [submit, request] = useSubmit(async (fields: TaskFields) => {
    await (seen ? edit.save(seen, fields) : creation.create(fields));
    keep(undefined);
    onSaved();
  });

  return {
    control,
    holder: {
      value: { assigneeId, teamId },
      nameOf,
      onChange(holder, name) {
        if (holder.assigneeId && name) names.set(holder.assigneeId, name);
        setValue('assigneeId', holder.assigneeId, { shouldDirty: true });
        setValue('teamId', holder.teamId, { shouldDirty: true });
      },
    },
    keepText: (text) =>
      keep(text ? { text, ...(seen && { base: seen.text }) } : undefined),
    save: () => void handleSubmit(submit)(),
    request,
    creation,
    twoVersions: edit.twoVersions,
  };
}
