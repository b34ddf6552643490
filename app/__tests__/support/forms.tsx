import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { apiClient } from '../../../e2e/support/api.ts';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import type { Account } from '../../../e2e/support/organization.ts';
import { addReward } from '../../../e2e/support/rewards.ts';
import { OPERATOR_TOKEN } from '../../../e2e/support/serverProcess.ts';
import { Button } from '../../src/components/Button';
import { RewardsScreen } from '../../src/screens/AdminScreen/rewards/RewardsScreen';
import { OrganizationScreen } from '../../src/screens/AdminScreen/settings/OrganizationScreen';
import { PointRulesScreen } from '../../src/screens/AdminScreen/settings/PointRulesScreen';
import { TeamNameSheet } from '../../src/screens/AdminScreen/teams/TeamNameSheet';
import { TeamsScreen } from '../../src/screens/AdminScreen/teams/TeamsScreen';
import { IdeaDetailScreen } from '../../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { TasksPanel } from '../../src/screens/IdeaDetailScreen/tasks/TasksPanel';
import { NotSetUpScreen } from '../../src/screens/NotSetUpScreen/NotSetUpScreen';
import { NameSheet } from '../../src/screens/ProfileScreen/NameSheet';
import { renderScreen } from './render';
import { site } from './server';

export const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

type Values = Record<string, unknown>;

export type Form = {
  name: string;
  /** The mutations that it sends, by the file that calls them. */
  sends: Record<string, string[]>;
  address: RegExp;
  submit?: string;
  /** Puts a value into the field that the tests are about. */
  write: (value: any) => Promise<unknown>;
};

export type EditForm = Form & {
  /** That field's name in the API, and values for it. */
  field: string;
  values: { mine: unknown; corrected: unknown; theirs: unknown };
  /** A change to another of the form's fields. */
  besides?: Values;
  prepare: (admin: Account) => Promise<{
    open: () => Promise<unknown>;
    read: () => Promise<Values>;
    change: (values: Values) => Promise<unknown>;
  }>;
};

export type CreateForm = Form & {
  /** Fills in the other required fields. */
  fillRest?: () => Promise<unknown>;
  /** A signed-out form belongs to one address, and has no second thing to add. */
  hasAnother: boolean;
  prepare: (admin: Account) => Promise<{
    open: () => Promise<unknown>;
    /** The written field of each thing that is stored. */
    list: () => Promise<string[]>;
  }>;
};

const typeInto = (label: string) => (value: unknown) =>
  fill(label, String(value));

const NUMBERS = { mine: 11, corrected: 12, theirs: 13 };
const WORDS = { mine: 'Mine', corrected: 'Corrected', theirs: 'Theirs' };

async function showAndPress(
  Screen: Parameters<typeof renderScreen>[0],
  as: Account,
  button: string | RegExp,
) {
  await renderScreen(Screen, { as });
  await press(button);
}

function openSheet(as: Account, sheet: (close: () => void) => ReactElement) {
  function Host() {
    const [isOpen, setOpen] = useState(false);
    if (isOpen) return sheet(() => setOpen(false));
    return <Button label="Open" onPress={() => setOpen(true)} />;
  }
  return showAndPress(Host, as, 'Open');
}

const listOf = async ({ api }: Pick<Account, 'api'>, url: string) =>
  (await api.get(url)).items as any[];

/** Every form that changes something which someone else can change too. */
export const EDIT_FORMS: EditForm[] = [
  {
    name: 'Organization',
    sends: { OrganizationScreen: ['changeOrganization'] },
    address: /organization$/,
    write: typeInto('Days until an idea stands still'),
    field: 'stallDays',
    values: NUMBERS,
    besides: { hourlyCost: 50 },
    prepare: async (admin) => ({
      open: () => renderScreen(OrganizationScreen, { as: admin }),
      read: async () => (await admin.api.get('/me')).organization,
      change: (values) => admin.api.patch('/admin/organization', values),
    }),
  },
  {
    name: 'Point rules',
    sends: { PointRulesScreen: ['changePointRules'] },
    address: /point-rules$/,
    write: typeInto('Each vote'),
    field: 'verified_peer',
    values: NUMBERS,
    besides: { completed: 77 },
    prepare: async (admin) => ({
      open: () => renderScreen(PointRulesScreen, { as: admin }),
      read: () => admin.api.get('/admin/point-rules'),
      change: (values) => admin.api.patch('/admin/point-rules', values),
    }),
  },
  {
    name: 'Edit reward',
    sends: { useRewardWrites: ['changeReward'] },
    address: /rewards\//,
    write: typeInto('Cost in points'),
    field: 'cost',
    values: NUMBERS,
    besides: { stock: 2 },
    async prepare(admin) {
      const { id } = await addReward(admin);
      return {
        open: () => showAndPress(RewardsScreen, admin, /^Edit/),
        read: async () => (await listOf(admin, '/admin/rewards'))[0],
        change: (values) => admin.api.patch(`/admin/rewards/${id}`, values),
      };
    },
  },
  {
    name: 'Rename team',
    sends: { TeamNameSheet: ['renameTeam'] },
    address: /teams\//,
    write: typeInto('Name'),
    field: 'name',
    values: WORDS,
    async prepare(admin) {
      const team = await admin.api.post('/admin/teams', { name: 'Paint' });
      return {
        open: () =>
          openSheet(admin, (close) => (
            <TeamNameSheet team={team} onClose={close} />
          )),
        read: async () =>
          (await listOf(admin, '/teams')).find(({ id }) => id === team.id),
        change: (values) => admin.api.patch(`/admin/teams/${team.id}`, values),
      };
    },
  },
  {
    name: 'Own name',
    sends: { NameSheet: ['changeProfile'] },
    address: /me$/,
    write: typeInto('Name'),
    field: 'displayName',
    values: WORDS,
    prepare: async (admin) => ({
      open: () => openSheet(admin, (close) => <NameSheet onClose={close} />),
      read: () => admin.api.get('/me'),
      change: (values) => admin.api.patch('/me', values),
    }),
  },
  {
    name: 'Edit task',
    sends: { useTaskForm: ['changeTask'] },
    address: /tasks\//,
    write: typeInto('What needs doing'),
    field: 'text',
    values: WORDS,
    besides: { dueDate: '2031-03-02' },
    async prepare(admin) {
      const idea = await ideaAt('relate', { author: admin });
      const tasks = `/ideas/${idea.id}/tasks`;
      const { id } = await admin.api.post(tasks, { text: 'Buy tape' });
      return {
        open: () =>
          showAndPress(() => <TasksPanel idea={idea} />, admin, /^Edit task/),
        read: async () => (await listOf(admin, tasks))[0],
        change: (values) => admin.api.patch(`/tasks/${id}`, values),
      };
    },
  },
  {
    name: 'An idea’s step',
    sends: { useIdeaWrites: ['editIdea'] },
    address: /ideas\/[^/]+$/,
    write: typeInto('Trial'),
    field: 'experimentText',
    values: WORDS,
    besides: { experimentDate: '2026-03-02' },
    async prepare(admin) {
      const { id } = await ideaAt('experiment', { author: admin });
      const read = () => admin.api.get(`/ideas/${id}`);
      return {
        open: () =>
          renderScreen(IdeaDetailScreen, { as: admin, params: { id } }),
        read,
        change: async (values) =>
          admin.api.patch(`/ideas/${id}`, {
            ...values,
            expectedUpdatedAt: (await read()).updatedAt,
          }),
      };
    },
  },
];

/** Every form that creates something. */
export const CREATE_FORMS: CreateForm[] = [
  {
    name: 'New reward',
    sends: { useRewardWrites: ['createReward'] },
    address: /rewards$/,
    write: typeInto('Name'),
    fillRest: () => fill('Cost in points', '10'),
    hasAnother: true,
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
    hasAnother: true,
    prepare: async (admin) => ({
      open: () => showAndPress(TeamsScreen, admin, 'New team'),
      list: async () =>
        (await listOf(admin, '/admin/teams'))
          .filter(({ isGeneral }) => !isGeneral)
          .map(({ name }) => name),
    }),
  },
  {
    name: 'New task',
    sends: { useTaskForm: ['addTask'] },
    address: /tasks$/,
    write: typeInto('What needs doing'),
    hasAnother: true,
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
    hasAnother: false,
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
];
