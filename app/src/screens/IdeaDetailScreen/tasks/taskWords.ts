import { dayOfTask, isolated, type TaskSummary } from '@frontline/core';
import { t } from 'i18next';
import {
  formatCalendarDate,
  formatDay,
  toCalendarDate,
} from '../../../helpers/format';
import { colors } from '../../../theme';

export type TaskDay = { text: string; color: string; isOverdue: boolean };

export type TaskWords = {
  holder: (task: TaskSummary) => string;
  /** When an open task is expected. Undefined if nobody has said. */
  day: (task: TaskSummary) => TaskDay | undefined;
};

/** Words tasks for this reader. A wall screen has none. */
export function taskWords(userId?: string): TaskWords {
  function holder({ assignee, team }: TaskSummary): string {
    if (!assignee)
      return team
        ? t('tasks.waitingOn', { name: team.name })
        : t('tasks.nobody');
    const name = assignee.id === userId ? t('tasks.you') : assignee.displayName;
    return team
      ? t('tasks.forTeam', { name, team: team.name })
      : isolated(name);
  }

  function day(task: TaskSummary): TaskDay | undefined {
    const expected = dayOfTask(task);
    if (expected === null) return undefined;
    const today = toCalendarDate(new Date());
    const isThisYear = expected.slice(0, 4) === today.slice(0, 4);
    const date = (isThisYear ? formatDay : formatCalendarDate)(expected);
    const kind = task.promisedDate === null ? 'due' : 'promised';
    if (expected < today) {
      const text = t('tasks.overdue', { date });
      return { text, color: colors.danger, isOverdue: true };
    }
    return expected === today
      ? {
          text: t(`tasks.${kind}Today`),
          color: colors.warning,
          isOverdue: false,
        }
      : {
          text: t(`tasks.${kind}`, { date }),
          color: colors.textMuted,
          isOverdue: false,
        };
  }

  return { holder, day };
}
