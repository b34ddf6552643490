import { dayOfTask, type TaskSummary } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTakeTaskMutation } from '../../../api/tasks';
import { DateField } from '../../../components/DateField';
import { RequestSheet } from '../../../components/RequestSheet';
import { toCalendarDate } from '../../../helpers/format';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

type Props = { task: TaskSummary; onClose: () => void };

export function PromiseSheet({ task, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [take] = useTakeTaskMutation();
  const today = toCalendarDate(new Date());
  const expected = dayOfTask(task) ?? today;
  const [promisedDate, setDate] = useState<string | null>(
    expected < today ? today : expected,
  );

  return (
    <RequestSheet
      title={t('tasks.promiseTitle')}
      message={task.text}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      onSubmit={() =>
        take({ id: task.id, ideaId: task.ideaId, promisedDate }).unwrap()
      }
      onClose={onClose}
    >
      <DateField
        label={t('tasks.promiseDate')}
        min={today}
        value={promisedDate}
        onChange={setDate}
      />
    </RequestSheet>
  );
}
