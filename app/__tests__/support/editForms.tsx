import { screen, userEvent } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { mediaForm } from '../../../e2e/support/api.ts';
import { ideaAt } from '../../../e2e/support/ideas.ts';
import { signIn, type Account } from '../../../e2e/support/organization.ts';
import { addReward } from '../../../e2e/support/rewards.ts';
import { samplePhoto } from '../../../e2e/support/samplePhoto.ts';
import { Button } from '../../src/components/Button';
import { newId } from '../../src/helpers/newId';
import { PersonScreen } from '../../src/screens/AdminScreen/people/PersonScreen';
import { RewardsScreen } from '../../src/screens/AdminScreen/rewards/RewardsScreen';
import { OrganizationScreen } from '../../src/screens/AdminScreen/settings/OrganizationScreen';
import { PointRulesScreen } from '../../src/screens/AdminScreen/settings/PointRulesScreen';
import { TeamNameSheet } from '../../src/screens/AdminScreen/teams/TeamNameSheet';
import { IdeaDetailScreen } from '../../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { TasksPanel } from '../../src/screens/IdeaDetailScreen/tasks/TasksPanel';
import { NameSheet } from '../../src/screens/ProfileScreen/NameSheet';
import {
  fill,
  listOf,
  press,
  showAndPress,
  typeInto,
  type Form,
} from './forms';
import { renderScreen } from './render';
import { site } from './server';

type Values = Record<string, unknown>;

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

const NUMBERS = { mine: 11, corrected: 12, theirs: 13 };
const WORDS = { mine: 'Mine', corrected: 'Corrected', theirs: 'Theirs' };

function openSheet(as: Account, sheet: (close: () => void) => ReactElement) {
  function Host() {
    const [isOpen, setOpen] = useState(false);
    if (isOpen) return sheet(() => setOpen(false));
    return <Button label="Open" onPress={() => setOpen(true)} />;
  }
  return showAndPress(Host, as, 'Open');
}

const colleaguesOf = ({ email }: Account) =>
  Promise.all(
    ['ben', 'caro'].map((name) => signIn(site, email.replace(/^[^@]+/, name))),
  );

const newAddress = () => `${newId()}@agency.test`;

async function invitedPerson(admin: Account) {
  const emails = [newAddress()];
  await admin.api.post('/admin/people', { emails });
  const { id } = (await listOf(admin, '/admin/people')).find(({ email }) =>
    emails.includes(email),
  );
  return {
    open: () => renderScreen(PersonScreen, { as: admin, params: { id } }),
    read: () => admin.api.get(`/admin/people/${id}`),
    change: (values: Values) => admin.api.patch(`/admin/people/${id}`, values),
  };
}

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
  {
    name: 'Correct the savings',
    sends: { CorrectSavings: ['correctSavings'] },
    address: /savings$/,
    write: typeInto('The right savings a year'),
    field: 'savingsEstimate',
    values: NUMBERS,
    async prepare(admin) {
      const { id } = await ideaAt('done', {
        author: admin,
        verifiers: await colleaguesOf(admin),
      });
      return {
        async open() {
          await renderScreen(IdeaDetailScreen, { as: admin, params: { id } });
          await press('Correct the savings');
          await fill('Reason', 'A zero too many.');
        },
        read: () => admin.api.get(`/ideas/${id}`),
        change: (values) =>
          admin.api.post(`/admin/ideas/${id}/savings`, {
            ...values,
            reason: 'Checked with finance.',
          }),
      };
    },
  },
  {
    name: 'Person',
    sends: { PersonForm: ['changeAccount'] },
    address: /people\//,
    write: async (role) =>
      userEvent.press(
        await screen.findByRole('radio', { name: new RegExp(role, 'i') }),
      ),
    field: 'role',
    values: { mine: 'manager', corrected: 'member', theirs: 'admin' },
    prepare: invitedPerson,
  },
  {
    name: 'An invitation’s address',
    sends: { IdentitySheet: ['changeAccount'] },
    address: /people\//,
    write: typeInto('E-mail address'),
    field: 'email',
    values: {
      mine: newAddress(),
      corrected: newAddress(),
      theirs: newAddress(),
    },
    async prepare(admin) {
      const person = await invitedPerson(admin);
      return {
        ...person,
        open: () => person.open().then(() => press('Correct the address')),
      };
    },
  },
  {
    name: 'Edit comment',
    sends: { CommentEditor: ['editComment'] },
    address: /comments\//,
    write: typeInto('Edit your comment'),
    field: 'text',
    values: WORDS,
    async prepare(admin) {
      const { id } = await ideaAt('relate', { author: admin });
      const thread = `/ideas/${id}/comments`;
      const comment = await admin.api.post(thread, { text: 'It leaks.' });
      return {
        async open() {
          await renderScreen(IdeaDetailScreen, {
            as: admin,
            params: { id, focus: 'comments' },
          });
          await press(/^Actions for/);
          await press('Edit');
        },
        read: async () => (await listOf(admin, thread))[0],
        change: (values) => admin.api.patch(`/comments/${comment.id}`, values),
      };
    },
  },
  {
    name: 'Caption',
    sends: { useCaptionEdit: ['editCaption'] },
    address: /media\//,
    write: typeInto('Caption'),
    field: 'caption',
    values: WORDS,
    async prepare(admin) {
      const { id } = await ideaAt('relate', { author: admin });
      const photo = await admin.api.post(
        `/ideas/${id}/media`,
        mediaForm(await samplePhoto(), { step: 'relate' }),
      );
      return {
        async open() {
          await renderScreen(IdeaDetailScreen, { as: admin, params: { id } });
          await press('Photo 1 of 1');
          await press('Edit caption');
        },
        read: async () => (await admin.api.get(`/ideas/${id}`)).media[0],
        change: (values) =>
          admin.api.patch(`/ideas/${id}/media/${photo.id}`, values),
      };
    },
  },
];
