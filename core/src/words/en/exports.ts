import type { Role } from '../../contract/people.ts';
import type { Redemption } from '../../contract/rewards.ts';
import type { Idea } from '../../contract/ideas.ts';

const COLUMNS = {
  id: 'ID',
  orderedAt: 'Ordered',
  settledAt: 'Settled',
  status: 'Status',
  employeeNumber: 'Employee number',
  name: 'Name',
  email: 'E-mail',
  reward: 'Reward',
  cost: 'Points',
  cashValue: 'Cash value',
  currency: 'Currency',
  settledBy: 'Settled by',
  title: 'Title',
  step: 'Step',
  team: 'Team',
  author: 'Author',
  collaborators: 'Collaborators',
  submittedAt: 'Submitted',
  completedAt: 'Done',
  problem: 'Problem',
  trial: 'Trial',
  result: 'Result',
  savings: 'Savings',
  hours: 'Hours',
  morale: 'Morale',
  customers: 'Customers',
  hold: 'Latest check',
  role: 'Role',
  teams: 'Teams',
  state: 'Account',
  ideas: 'Ideas submitted',
  earned: 'Points earned',
  adjusted: 'Points adjusted',
  spent: 'Points spent',
  balance: 'Balance now',
};

export type ExportColumn = keyof typeof COLUMNS;

/** A state, step or role as the API names it. */
export type ExportValue =
  | Idea['step']
  | Role
  | Redemption['status']
  | 'held'
  | 'slipped'
  | 'invited'
  | 'active'
  | 'deactivated';

export const exportWords = {
  'export.value': ({ value }: { value: ExportValue }): string => value,
  'export.heading': ({ column }: { column: ExportColumn }) => COLUMNS[column],
};
