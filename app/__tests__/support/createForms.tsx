import { apiClient } from '../../../e2e/support/api.ts';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import type { Account } from '../../../e2e/support/organization.ts';
import { OPERATOR_TOKEN } from '../../../e2e/support/serverProcess.ts';
import { InviteScreen } from '../../src/screens/AdminScreen/people/InviteScreen';
import { PeopleScreen } from '../../src/screens/AdminScreen/people/PeopleScreen';
import { RewardsScreen } from '../../src/screens/AdminScreen/rewards/RewardsScreen';
import { TeamsScreen } from '../../src/screens/AdminScreen/teams/TeamsScreen';
import { TasksPanel } from '../../src/screens/IdeaDetailScreen/tasks/TasksPanel';
import { NotSetUpScreen } from '../../src/screens/NotSetUpScreen/NotSetUpScreen';
import { fill, listOf, showAndPress, typeInto, type Form } from './forms';
import { renderScreen } from './render';
import { site } from './server';

export type CreateForm = Form & {
  /** Fills in the other required fields. */
  fillRest?: () => Promise<unknown>;
  /** The button that makes the next one a separate one. */
  another?: string;
  prepare: (admin: Account) => Promise<{
    open: () => Promise<unknown>;
    /** The written field of each thing that is stored. */
    list: () => Promise<string[]>;
  }>;
};

let invitedDomain: string;

/** Every form that creates something. */
export const CREATE_FORMS: CreateForm[] = [
  {
    name: 'New reward',
    sends: { useRewardWrites: ['createReward'] },
    address: /rewards$/,
    write: typeInto('Name'),
    fillRest: () => fill('Cost in points', '10'),
    another: 'Add another',
    prepare: async (admin) => ({
      open: () => showAndPress(RewardsScreen, admin, 'New reward'),
      list: async () =>
        (await listOf(admin, '/admin/rewards')).map(({ name }) => name),
    }),
  },
  {
    name: 'New team',
    sends: { TeamNameSheet: ['createTeam'] },
    address: /teams$/,
    write: typeInto('Name'),
    another: 'Add another',
    prepare: async (admin) => ({
      open: () => showAndPress(TeamsScreen, admin, 'New team'),
      list: async () =>
        (await listOf(admin, '/admin/teams'))
          .filter(({ isGeneral }) => !isGeneral)
          .map(({ name }) => name),
    }),
  },
  {
    name: 'Add by number',
    sends: { AddAccountSheet: ['addAccount', 'changeAccount'] },
    address: /accounts$/,
    submit: 'Add',
    write: typeInto('Name'),
    fillRest: () => fill('Employee number', '0042'),
    prepare: async (admin) => ({
      open: () => showAndPress(PeopleScreen, admin, 'Add by number'),
      list: async () =>
        (await listOf(admin, '/admin/people'))
          .filter(({ id }) => id !== admin.id)
          .map(({ displayName }) => displayName),
    }),
  },
  {
    name: 'New task',
    sends: { useTaskForm: ['addTask'] },
    address: /tasks$/,
    write: typeInto('What needs doing'),
    another: 'Add another',
    async prepare(admin) {
      const idea = await ideaAt('relate', { author: admin });
      return {
        open: () =>
          showAndPress(() => <TasksPanel idea={idea} />, admin, 'Add task'),
        list: async () =>
          (await listOf(admin, `/ideas/${idea.id}/tasks`)).map(
            ({ text }) => text,
          ),
      };
    },
  },
  {
    name: 'Request access',
    sends: { NotSetUpScreen: ['requestAccess'] },
    address: /access-requests$/,
    submit: 'Request access',
    write: typeInto('Organization name'),
    fillRest: () => fill('Contact', 'Ana, 555 0100'),
    async prepare({ id }) {
      const email = `ana@${id}.test`;
      const operator = { api: apiClient(site.url, OPERATOR_TOKEN) };
      return {
        open: () => renderScreen(NotSetUpScreen, { params: { email } }),
        list: async () =>
          (await listOf(operator, '/operator/access-requests'))
            .filter((request) => request.email === email)
            .map(({ orgName }) => orgName),
      };
    },
  },
  {
    name: 'Invite',
    sends: { InviteScreen: ['invite'] },
    address: /people$/,
    submit: 'Send invitations',
    write: (name) =>
      fill('E-mail addresses', `${name} <${name}@${invitedDomain}>`),
    another: 'New list',
    async prepare(admin) {
      invitedDomain = admin.email.replace(/.*@/, '');
      return {
        open: () => renderScreen(InviteScreen, { as: admin }),
        list: async () =>
          (await listOf(admin, '/admin/people'))
            .filter(({ id, active }) => active && id !== admin.id)
            .map(({ displayName }) => displayName),
      };
    },
  },
];
