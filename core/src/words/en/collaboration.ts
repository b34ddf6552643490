/** Refusals about comments, tasks, support and reports. */
export const collaboration = {
  'forbidden.editComment': 'Only its author can edit a comment',
  'forbidden.deleteComment': 'Only its author can delete a comment',
  'id_taken.comment': 'Another comment already has this id',
  comment_removed: 'An admin has removed this comment',
  'forbidden.changeTasks': 'Only the people on an idea can change its tasks',
  assignee_not_on_idea: 'A task can only go to an active person on this idea',
  'id_taken.task': 'Another task already has this id',
  too_many_tasks: ({ limit }: { limit: number }) =>
    `An idea holds at most ${limit} tasks. Delete a finished one first.`,
};
