import type { Role } from '../../contract/people.ts';

export interface Account {
  name: string;
  email: string | null;
  employeeNumber?: string | null;
}
export interface Reward {
  name: string;
  cost: number;
  stock: number | null;
  cashValue?: number;
}
interface Order {
  reward: string;
  buyer: string;
}
interface Change<Value> {
  from: Value;
  to: Value;
}

export const account = ({ name, email, employeeNumber }: Account): string =>
  `${name} (${email ?? employeeNumber})`;

const reward = ({ name, cost, stock, cashValue }: Reward): string =>
  `"${name}" (${cost} points, ${stock === null ? 'unlimited' : `${stock} in stock`}${cashValue === undefined ? '' : `, worth ${cashValue}`})`;

const SETTINGS = {
  currency: 'the currency',
  hourlyCost: 'the hourly cost',
  stallDays: 'the days until an idea stands still',
  paidIdeasPerDay: 'the ideas that pay a person in 24 hours',
  paidVotesPerDay: 'the votes that pay a person in 24 hours',
};

/**
 * Sentences without their subject or full stop. These keys and their values are stored, so a
 * released key stays, and goes on accepting the values that it was released with.
 */
export const adminLog = {
  'log.settingChanged': ({
    setting,
    from,
    to,
  }: Change<string | number> & { setting: keyof typeof SETTINGS }) =>
    `Changed ${SETTINGS[setting]} from ${from} to ${to}`,
  'log.pointRulesSet': (points: {
    step: number;
    vote: number;
    finish: number;
  }) =>
    `Set the points to ${points.step} a step, ${points.vote} a vote and ${points.finish} for finishing`,

  'log.pointsAdjusted': (values: {
    name: string;
    amount: number;
    reason: string;
  }) =>
    values.amount > 0
      ? `Added ${values.amount} to the balance of ${values.name}: ${values.reason}`
      : `Took ${-values.amount} from the balance of ${values.name}: ${values.reason}`,

  'log.peopleInvited': ({
    emails,
    others,
    role,
  }: {
    emails: string[];
    others: number;
    role: Role;
  }) =>
    `Invited ${emails.join(', ')}${others > 0 ? ` and ${others} more` : ''} as ${role}`,
  'log.invitationCorrected': ({
    from,
    to,
    points,
  }: Change<string> & { points: number }) =>
    `Changed the invitation of ${from} to ${to}${points > 0 ? `, with its balance of ${points}` : ''}`,
  'log.invitationResent': (values: Account) =>
    `Sent the invitation of ${account(values)} again`,
  'log.invitationsWithdrawn': ({
    emails,
    others,
  }: {
    emails: string[];
    others: number;
  }) =>
    `Withdrew the invitation of ${emails.join(', ')}${others > 0 ? ` and ${others} more` : ''}`,
  'log.roleChanged': (values: Account & Change<Role>) =>
    `Changed the role of ${account(values)} from ${values.from} to ${values.to}`,
  'log.teamsSet': (values: Account & { teams: string[] }) =>
    `Set the teams of ${account(values)} to ${values.teams.join(', ')}`,
  'log.deactivated': (values: Account) => `Deactivated ${account(values)}`,
  'log.reactivated': (values: Account) => `Reactivated ${account(values)}`,
  'log.wallLinkMade': ({ team }: { team: string }) =>
    `Made a wall link for the board of ${team}`,
  'log.wallLinkRevoked': ({ team }: { team: string }) =>
    `Revoked a wall link for the board of ${team}`,
  'log.teamCreated': ({ name }: { name: string }) => `Created the team ${name}`,
  'log.teamRenamed': ({ from, to }: Change<string>) =>
    `Renamed the team ${from} to ${to}`,

  'log.ideaArchived': ({ title, reason }: { title: string; reason: string }) =>
    `Archived the idea "${title}": ${reason}`,
  'log.savingsCorrected': (
    values: Change<number | null> & { title: string; reason: string },
  ) =>
    `Corrected the savings of "${values.title}" from ${values.from ?? 'nothing'} to ${values.to ?? 'nothing'}: ${values.reason}`,
  'log.ideaRestored': ({ title }: { title: string }) =>
    `Restored the idea "${title}"`,
  'log.collaboratorAdded': ({ name, title }: { name: string; title: string }) =>
    `Added ${name} to the idea "${title}"`,
  'log.commentRemoved': (values: {
    author: string;
    title: string;
    reason: string;
  }) =>
    `Removed a comment by ${values.author} on “${values.title}”: ${values.reason}`,
  'log.reportDismissed': (values: {
    targetType: 'comment' | 'media';
    title: string;
  }) =>
    `Dismissed the reports of a ${values.targetType === 'comment' ? 'comment' : 'file'} on “${values.title}”`,
  'log.mediaRemoved': (values: {
    kind: 'photo' | 'video' | 'audio';
    title: string;
    reason: string;
  }) =>
    `Removed a ${values.kind === 'audio' ? 'voice note' : values.kind} from the idea "${values.title}": ${values.reason}`,

  'log.rewardAdded': (values: Reward) => `Added the reward ${reward(values)}`,
  'log.rewardEdited': (values: Reward) => `Edited the reward ${reward(values)}`,
  'log.rewardRetired': (values: Reward) =>
    `Retired the reward ${reward(values)}`,
  'log.rewardBroughtBack': (values: Reward) =>
    `Brought back the reward ${reward(values)}`,
  'log.orderFulfilled': (order: Order) =>
    `Fulfilled the order of "${order.reward}" for ${order.buyer}`,
  'log.orderRefused': (order: Order) =>
    `Refused the order of "${order.reward}" for ${order.buyer}`,
};
