/** Refusals about comments, tasks, support and reports. */
export const collaboration = {
  'forbidden.editComment': 'Only its author can edit a comment',
  'forbidden.deleteComment': 'Only its author can delete a comment',
  'id_taken.comment': 'Another comment already has this id',
  comment_removed: 'An admin has removed this comment',
  'forbidden.giveTask':
    'Only the people on an idea, its team and managers can give a task on it',
  'forbidden.changeTasks':
    'Only the people on the idea, and whoever gave this task, can change it',
  'forbidden.answerTask': 'This task was not asked of you or your team',
  assignee_not_on_idea: 'Submit this draft before you ask others for help',
  'deactivated.assignee': ({ name }: { name: string }) =>
    `${name} is deactivated, and cannot be given a task`,
  empty_team: ({ name }: { name: string }) =>
    `${name} has no active members, so nobody would see this task`,
  one_holder: 'Give a task to a person or to a team, not to both',
  'edit_conflict.taskTaken': ({ name }: { name: string }) =>
    `${name} has already taken this task`,
  task_done: 'This task is already done',
  'id_taken.task': 'Another task already has this id',
  too_many_tasks: ({ limit }: { limit: number }) =>
    `An idea holds at most ${limit} tasks. Delete a finished one first.`,
  'forbidden.support': 'You are already on this idea',
  'forbidden.reportDraft': 'Nobody else can see a draft',
  'not_found.report': 'Nobody has reported this',
  'too_many_requests.reports': ({ limit }: { limit: number }) =>
    `You can send ${limit} reports a day. If there is more, tell an admin directly.`,
};
