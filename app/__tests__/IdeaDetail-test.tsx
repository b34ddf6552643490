import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { newId } from '../src/helpers/newId';
import { useDraft } from '../src/hooks/useDraft';
import { IdeaDetailScreen } from '../src/screens/IdeaDetailScreen/IdeaDetailScreen';
import { startApp } from './support/app';
import { lostConnection, network } from './support/network';
import { hookIn, renderScreen } from './support/render';
import { newOrganization } from './support/server';

const button = (name: string) => screen.findByRole('button', { name });
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const show = (as: Account | undefined, id: string) =>
  renderScreen(IdeaDetailScreen, { as, params: { id } });

const keptOnDevice = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

async function openIdeaAt(step: 'relate' | 'experiment' | 'verify') {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  const { id } = await ideaAt(step, { author: ana });
  await show(ana, id);
  await waitFor(() =>
    expect(network.requests).toContain(`POST /ideas/${id}/seen`),
  );
  return { org, ana, id, onServer: () => ana.api.get(`/ideas/${id}`) };
}

test('advancing carries the typed fields and shows the points', async () => {
  const { onServer } = await openIdeaAt('relate');
  await userEvent.press(await button('Add the trial now'));
  await type('Trial', '  A week at station 4. ');
  await userEvent.press(await button('Today'));
  await userEvent.press(await button('Advance to Experiment'));

  await screen.findByText('+10 points for you');
  await waitFor(async () =>
    expect(await button('Advance to Verify')).toBeEnabled(),
  );
  expect(screen.getByLabelText('Step 2 of 5: Experiment')).toBeOnTheScreen();
  expect(await onServer()).toMatchObject({
    step: 'experiment',
    experimentText: 'A week at station 4.',
  });
});

test('after a restart without a network the idea and its typed text are there, and Advance is disabled', async () => {
  const { id, onServer } = await openIdeaAt('experiment');
  await type('Trial', 'Typed in the cellar.');
  await waitFor(async () =>
    expect(await keptOnDevice()).toMatch(/Typed in the cellar/),
  );
  await waitFor(async () =>
    expect(await keptOnDevice()).toMatch(/right wrench/),
  );
  await screen.unmount();
  network.goOffline();

  await show(undefined, id);
  expect(await screen.findByLabelText('Trial')).toHaveDisplayValue(
    'Typed in the cellar.',
  );
  await waitFor(async () =>
    expect(await button('Advance to Verify')).toBeDisabled(),
  );

  await act(network.goOnline);
  await waitFor(async () => expect(await button('Save')).toBeEnabled());
  await userEvent.press(await button('Save'));
  await screen.findByText(/^Saved/);
  expect((await onServer()).experimentText).toBe('Typed in the cellar.');
});

test('an idea that waits in the outbox can be read, and opens in full once it has arrived', async () => {
  const org = await newOrganization();
  const store = await startApp({ as: await org.add('Ana Ruiz') });
  const id = newId();
  const draft = await hookIn(store, () => useDraft(id));
  await act(network.goOffline);
  await act(async () => {
    draft.current.save({
      title: 'Tape holder',
      relateText: 'We walk for tape.',
    });
    await draft.current.submit();
  });
  await waitFor(async () => expect(await keptOnDevice()).toMatch(/"submit"/));

  await show(undefined, id);
  await screen.findByText('We walk for tape.');
  expect(await button('Advance to Experiment')).toBeDisabled();

  await act(network.goOnline);
  await screen.findByLabelText('Step 1 of 5: Relate');
  expect(await button('Advance to Experiment')).toBeEnabled();
});

test('what is typed while a save travels is kept, and is no conflict', async () => {
  const { onServer } = await openIdeaAt('experiment');
  let deliver!: () => void;
  const held = new Promise<void>((resolve) => (deliver = resolve));
  network.intercept(async (request, send) => {
    if (request.method === 'PATCH') await held;
    return send();
  });
  await type('Trial', 'One week');
  await userEvent.press(await button('Save'));
  await type('Trial', 'One week, all shifts');
  deliver();
  await screen.findByText(/^Saved/);
  expect(screen.getByLabelText('Trial')).toHaveDisplayValue(
    'One week, all shifts',
  );

  await userEvent.press(await button('Save'));
  await waitFor(async () =>
    expect((await onServer()).experimentText).toBe('One week, all shifts'),
  );
});

test('an advance whose reply is lost shows its points and no failure', async () => {
  const { ana, onServer } = await openIdeaAt('relate');
  await userEvent.press(await button('Add the trial now'));
  await type('Trial', 'A week at station 4.');
  await userEvent.press(await button('Today'));
  network.intercept(async (request, send) => {
    const reply = await send();
    if (request.url.endsWith('/advance')) throw lostConnection();
    return reply;
  });
  await userEvent.press(await button('Advance to Experiment'));
  await screen.findByText('+10 points for you');
  expect(screen.getByLabelText('Step 2 of 5: Experiment')).toBeOnTheScreen();
  expect(screen.queryByText(/out of reach|Not saved/)).toBeNull();
  expect((await onServer()).step).toBe('experiment');
  expect((await ana.api.get('/points')).balance).toBe(10);
});

/** Saves a trial, whose reply is lost along with the network. */
async function saveUnanswered(text: string) {
  await type('Trial', text);
  const lost = network.loseReply(/ideas\/[^/]+$/, { thenOffline: true });
  await userEvent.press(await button('Save'));
  await act(() => lost);
  await waitFor(() =>
    expect(screen.queryByText(/out of reach/)).not.toBeNull(),
  );
}

test('a field that was saved without a reply does not hide what a colleague wrote over it', async () => {
  const { org, ana, id, onServer } = await openIdeaAt('experiment');
  const ben = await org.add('Ben Okafor');
  await ana.api.post(`/ideas/${id}/collaborators`, { userId: ben.id });
  await waitFor(() => expect(screen.queryByText(/Ben/)).not.toBeNull());
  await saveUnanswered('One week. ');
  await ben.api.patch(`/ideas/${id}`, {
    experimentText: 'Two weeks.',
    expectedUpdatedAt: (await onServer()).updatedAt,
  });

  await act(network.goOnline);
  await screen.findByDisplayValue('Two weeks.');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(screen.queryByText(/out of reach/)).toBeNull();
});

test('a correction of a field that was saved without a reply is no conflict', async () => {
  const { onServer } = await openIdeaAt('experiment');
  await saveUnanswered('One wek.');
  await type('Trial', 'One week.');
  await act(network.goOnline);
  await waitFor(async () => expect(await button('Save')).toBeEnabled());
  await userEvent.press(await button('Save'));
  await screen.findByText(/^Saved/);
  expect((await onServer()).experimentText).toBe('One week.');
});

test('Two versions shows every field at once, and Keep both repeats nothing', async () => {
  const { ana, id, onServer } = await openIdeaAt('experiment');
  const before = await ana.api.patch(`/ideas/${id}`, {
    experimentText: 'A week.',
    expectedUpdatedAt: (await onServer()).updatedAt,
  });
  await screen.findByDisplayValue('A week.');
  await userEvent.press(await button('Edit Relate'));
  await type('Title', 'My title');
  await type('Trial', 'A week. Mine.');
  await ana.api.patch(`/ideas/${id}`, {
    title: 'Their title',
    experimentText: 'A week. Theirs.',
    expectedUpdatedAt: before.updatedAt,
  });
  await userEvent.press(await button('Save'));

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Keep both' }),
  );
  expect(await button('Save choice')).toBeDisabled();
  await userEvent.press(
    screen.getAllByRole('radio', { name: 'Keep theirs' })[0]!,
  );
  await userEvent.press(await button('Save choice'));
  await screen.findByText(/^Saved/);
  expect(await onServer()).toMatchObject({
    title: 'Their title',
    experimentText: 'A week. Theirs. Mine.',
  });
});

test('a half-filled measurement names what it lacks, and its sentence follows its numbers', async () => {
  const { onServer } = await openIdeaAt('verify');
  await userEvent.press(await button('Edit Verify'));
  await userEvent.press(await button('Add before and after numbers'));
  await type('Result', '');
  await type('Before', '-4,5');
  await type('After', '-18');
  await userEvent.press(await button('Send to peers'));
  await screen.findAllByText('What you measured is required');

  await type('What you measured', 'Freezer');
  await userEvent.press(await button('Send to peers'));
  await screen.findByText(/^Freezer fell from -4.5 to -18/);

  await userEvent.press(await button('Edit Verify'));
  await type('After', '-9');
  await userEvent.press(await button('Send to peers'));
  await screen.findByText(/^Freezer fell from -4.5 to -9/);
  expect((await onServer()).measurement).toMatchObject({
    before: -4.5,
    after: -9,
  });
});

test('a result that was half typed when a reject came blocks nothing, and is there again at Verify', async () => {
  const { org, id } = await openIdeaAt('verify');
  await userEvent.press(await button('Edit Verify'));
  await userEvent.press(await button('Add before and after numbers'));
  await type('Before', '18');
  await org.admin.api.post(`/ideas/${id}/votes`, { vote: 'reject' });
  await screen.findByText('Olga Admin sent this back');

  await type('Trial', 'A month this time.');
  await userEvent.press(await button('Advance to Verify'));
  expect(await screen.findByLabelText('Before')).toHaveDisplayValue('18');
});

test('an idea of another organization is not here', async () => {
  const { id } = await ideaAt('relate', {
    author: (await newOrganization()).admin,
  });
  await show((await newOrganization()).admin, id);
  expect(await screen.findByText('This idea is not here')).toBeOnTheScreen();
});
