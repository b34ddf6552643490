import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { InboxScreen } from '../src/screens/InboxScreen/InboxScreen';
import { goOffline, until } from './support/app';
import { network } from './support/network';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function setUp() {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Lima'), await org.add('Ben Cole')];
  const { id } = await ideaAt('relate', { author: ana, collaborators: [ben] });
  const open = (focus: string) =>
    renderScreen(IdeaDetailScreen, { as: ana, params: { id, focus } });
  const thread = async () => (await ben.api.get(`/ideas/${id}/comments`)).items;
  return { ana, ben, id, open, thread };
}

test('a comment of 1,001 emoji is refused and kept, and one of 1,000 is sent', async () => {
  const { open, thread } = await setUp();
  await open('comments');
  await type('Write a comment', '👍'.repeat(1001));
  await press('Send');
  await screen.findByText('A comment can have at most 1,000 characters');
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(
    '👍'.repeat(1001),
  );

  await type('Write a comment', '👍'.repeat(1000));
  await press('Send');
  await screen.findByRole('button', { name: /^Actions for/ });
  expect(await thread()).toMatchObject([{ text: '👍'.repeat(1000) }]);
});

test('a mention written offline waits, is refused, and goes out once edited', async () => {
  const { ana, ben, id, open, thread } = await setUp();
  await open('comments');
  await screen.findByText(/No comments yet/);
  network.goOffline();
  await type('Write a comment', '@be');
  await press(/Ben Cole/);
  await press('Send');
  await screen.findByText('Waiting to send');

  await ana.api.post(`/ideas/${id}/archive`);
  network.goOnline();
  await screen.findByText('Needs attention');
  await ana.api.post(`/ideas/${id}/restore`);
  await press('Edit');
  await type('Edit your comment', '@Ben Cole, it is back');
  await press('Save');
  await screen.findByRole('button', { name: /^Actions for/ });
  expect(await thread()).toMatchObject([
    { text: '@Ben Cole, it is back', mentions: [{ id: ben.id }] },
  ]);
});

test('a waiting comment can be edited, and another discarded', async () => {
  const { open, thread } = await setUp();
  const { store } = await open('comments');
  await screen.findByText(/No comments yet/);
  await goOffline(store);
  await type('Write a comment', 'Wrong idea');
  await press('Send');
  await press('Discard');
  await screen.findByText('Discard this comment?');
  await fireEvent.press(
    screen.getAllByRole('button', { name: 'Discard' }).at(-1)!,
  );
  await until(() => screen.queryByText('Wrong idea') === null);

  await type('Write a comment', 'On nihgts');
  await press('Send');
  await press('Edit');
  await type('Edit your comment', 'On nights');
  await press('Save');
  network.goOnline();
  await screen.findByRole('button', { name: /^Actions for/ });
  expect(await thread()).toMatchObject([{ text: 'On nights' }]);
});

test('editing a comment that another phone changes meanwhile lets its author choose', async () => {
  const { ana, id, open, thread } = await setUp();
  const sent = await ana.api.post(`/ideas/${id}/comments`, {
    text: 'It leaks.',
  });
  await open('comments');
  await press(/^Actions for/);
  await press('Edit');
  await ana.api.patch(`/comments/${sent.id}`, { text: 'It leaks. On days.' });
  await type('Edit your comment', 'It leaks. On nights.');
  await press('Save');
  await fireEvent.press(await screen.findByText('Keep both'));
  await press('Save choice');
  await screen.findByRole('button', { name: /^Actions for/ });
  expect(await thread()).toMatchObject([
    { text: 'It leaks. On days. On nights.' },
  ]);
});

test('a tick that the server does not take is undone, and says why', async () => {
  const { ana, id, open } = await setUp();
  await ana.api.post(`/ideas/${id}/tasks`, { text: 'Measure' });
  await open('tasks');
  const task = await screen.findByRole('checkbox', { name: /Measure/ });
  network.intercept(async (request, send) =>
    request.method === 'PATCH'
      ? Response.json(
          { code: 'server_error', message: 'Not now' },
          { status: 500 },
        )
      : send(),
  );
  await fireEvent.press(task);
  await screen.findByText('Not now');
  expect(screen.getByRole('checkbox', { name: /Measure/ })).not.toBeChecked();
});

test('an inbox entry opens its place and becomes read', async () => {
  const { ana, ben, id } = await setUp();
  await ana.api.post(`/ideas/${id}/tasks`, {
    text: 'Measure',
    assigneeId: ben.id,
  });
  const { navigations } = await renderScreen(InboxScreen, { as: ben });
  await screen.findByText('1 unread');
  await fireEvent.press(screen.getByText('Ana Lima gave you a task'));
  expect(navigations).toMatchObject([
    { name: 'IdeaDetail', params: { id, focus: 'tasks' } },
  ]);
  await until(() => screen.queryByText('1 unread') === null);
});

test('a half-typed comment stays when its idea is archived, and can be sent after a restore', async () => {
  const { ana, id, open, thread } = await setUp();
  await open('comments');
  await type('Write a comment', 'The bracket is');
  await ana.api.post(`/ideas/${id}/archive`);
  await screen.findByText('Your comment was not sent');
  expect(screen.getByText('The bracket is')).toBeOnTheScreen();

  await ana.api.post(`/ideas/${id}/restore`);
  await press('Send');
  await screen.findByRole('button', { name: /^Actions for/ });
  expect(await thread()).toMatchObject([{ text: 'The bracket is' }]);
});

test('a colleague says "Me too", and declines the task at the top with a reason', async () => {
  const org = await newOrganization();
  const [ana, max] = [await org.add('Ana Lima'), await org.add('Max Weber')];
  const { id } = await ideaAt('relate', { author: ana });
  const tasks = `/ideas/${id}/tasks`;
  await ana.api.post(tasks, { text: 'Weld it', assigneeId: max.id });
  await renderScreen(IdeaDetailScreen, { as: max, params: { id } });

  await fireEvent.press(
    await screen.findByRole('checkbox', { name: 'Me too' }),
  );
  await screen.findByText('You will hear how this idea goes.');
  await press('Decline: Weld it');
  await type('Why, or who could help', 'No welder');
  await press('Decline');
  await screen.findByText('Declined by Max Weber: No welder');
  expect(await ana.api.get(`/ideas/${id}`)).toMatchObject({
    supportCount: 1,
    waitingOn: null,
  });
});

test('a request to join a full idea can be accepted once there is room', async () => {
  const org = await newOrganization();
  const [ana, max] = [await org.add('Ana Lima'), await org.add('Max Weber')];
  const { id } = await ideaAt('relate', { author: ana });
  const emails = [...'abcdefghi'].map((name) => `${name}@${org.domain}`);
  const { items } = await org.admin.api.post('/admin/people', { emails });
  const url = `/ideas/${id}/collaborators`;
  for (const { person } of items)
    await ana.api.post(url, { userId: person.id });
  await max.api.post(`/ideas/${id}/join-requests`);
  await renderScreen(IdeaDetailScreen, {
    as: ana,
    params: { id, focus: 'people' },
  });

  await screen.findByText(/To accept, remove someone first/);
  const accept = () => screen.getByRole('button', { name: 'Accept Max Weber' });
  expect(accept()).toBeDisabled();
  await press('Remove A');
  await press('Remove');
  await waitFor(() => expect(accept()).toBeEnabled());
});
