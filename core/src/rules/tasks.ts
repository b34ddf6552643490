import type { Task } from '../contract/tasks.ts';
import type { Step } from './cycle.ts';
import { type Actor, isOnIdea } from './permissions.ts';

interface TaskIdea {
  step: Step;
  teamId: string;
  authorId: string;
  collaboratorIds: string[];
}

type Holder = Pick<Task, 'assigneeId' | 'teamId'>;
type Dates = Pick<Task, 'dueDate' | 'promisedDate'>;

/** The idea's people, and whoever may lead its team's huddle. A card holds all that this needs. */
export function mayGiveTask(actor: Actor, idea: TaskIdea): boolean {
  if (idea.step === 'archived') return false;
  return (
    isOnIdea(actor.id, idea) ||
    actor.teamIds.includes(idea.teamId) ||
    actor.role !== 'member'
  );
}

/** A team's task stays the whole team's to finish after one of them has taken it. */
export function isAskedOf(actor: Actor, task: Holder): boolean {
  return (
    task.assigneeId === actor.id ||
    (task.teamId !== null && actor.teamIds.includes(task.teamId))
  );
}

export function abilitiesOnTask(
  actor: Actor,
  idea: TaskIdea,
  task: Holder & { askedById: string | null; done: boolean },
): Task['can'] {
  const isOpen = idea.step !== 'archived';
  const edit =
    isOpen && (isOnIdea(actor.id, idea) || task.askedById === actor.id);
  const isAsked = isOpen && isAskedOf(actor, task);
  return {
    edit,
    finish: edit || isAsked,
    answer: isAsked && !task.done && (task.assigneeId ?? actor.id) === actor.id,
  };
}

/** Whether a team, or someone who is not on the idea, has the task. */
export function isHeldOutside(
  { assigneeId, teamId }: Holder,
  idea: Pick<TaskIdea, 'authorId' | 'collaboratorIds'>,
): boolean {
  return assigneeId === null ? teamId !== null : !isOnIdea(assigneeId, idea);
}

/** The day by which a task is expected. */
export function dayOfTask({ promisedDate, dueDate }: Dates): string | null {
  return promisedDate ?? dueDate;
}

/** The open tasks, soonest first. Those without a day come last, in the order given. */
export function openTasksInOrder<Item extends Dates & { done: boolean }>(
  tasks: Item[],
): Item[] {
  const day = (task: Item): string => dayOfTask(task) ?? 'never';
  return tasks
    .filter(({ done }) => !done)
    .sort((a, b) => Number(day(a) > day(b)) - Number(day(a) < day(b)));
}
