import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import * as summary from '../src/components/IdeaSummary';
import { Root } from '../src/Root';
import { FeedScreen } from '../src/screens/FeedScreen/FeedScreen';
import { untilLive } from './support/app';
import { network } from './support/network';
import { renderScreen, renderWithStore } from './support/render';
import { newOrganization } from './support/server';

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function writeIdea(title: string) {
  await screen.findByText('No ideas yet');
  await press('New idea');
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await fireEvent.changeText(
    screen.getByLabelText('Problem'),
    'It is across the hall.',
  );
}

test('the filters and "Your turn" show whose idea it is', async () => {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Okafor')];
  await ideaAt('experiment', { author: ana, fields: { title: 'Floor tape' } });
  const bens = await ideaAt('verify', {
    author: ben,
    fields: { title: 'Drip tray' },
  });
  const { navigations } = await renderScreen(FeedScreen, { as: ana });
  await screen.findByText('Drip tray');

  await press('Mine', 'tab');
  await screen.findByText('Floor tape');
  expect(screen.queryByText('Drip tray')).toBeNull();

  await press('Needs my verification', 'tab');
  await press(/Drip tray/);
  expect(screen.queryByText('Floor tape')).toBeNull();
  expect(navigations).toMatchObject([
    { name: 'IdeaDetail', params: { id: bens.id } },
  ]);
});

test('a live event renders only the card that it concerns', async () => {
  const org = await newOrganization();
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Okafor')];
  await ideaAt('experiment', { author: ben, fields: { title: 'Floor tape' } });
  const top = await ideaAt('experiment', {
    author: ben,
    fields: { title: 'Drip tray' },
  });
  const rendered = jest.spyOn(summary, 'IdeaSummary');
  const { store } = await renderScreen(FeedScreen, { as: ana });
  await screen.findByText('Floor tape');
  await untilLive(store);
  // Once a first event shows, the list that was fetched on connecting has rendered too.
  await ben.api.post(`/ideas/${top.id}/comments`, { text: 'Parts ordered.' });
  await screen.findByLabelText('1 comment');

  rendered.mockClear();
  await ben.api.post(`/ideas/${top.id}/comments`, { text: 'Started today.' });
  await screen.findByLabelText('2 comments');
  expect(new Set(rendered.mock.calls.map(([{ idea }]) => idea.title))).toEqual(
    new Set(['Drip tray']),
  );
  rendered.mockRestore();
});

test('Submit names what is missing', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />, { as: admin });
  await screen.findByText('No ideas yet');
  await press('New idea');
  await press('Submit');
  expect(
    await screen.findByText('The title needs at least 3 characters'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The problem is required')).toBeOnTheScreen();
});

test('an idea submitted offline waits on the Feed, then arrives', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />, { as: admin });
  await writeIdea('Move the printer');
  network.goOffline();
  await screen.findByText('Offline');
  await press('Submit');
  await screen.findByText('Waiting to submit');

  network.goOnline();
  expect(await screen.findByText('Relate')).toBeOnTheScreen();
  expect((await admin.api.get('/ideas')).items).toMatchObject([
    { title: 'Move the printer', step: 'relate' },
  ]);
});

test('a refused draft asks for attention, and can be discarded', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />, { as: admin });
  network.intercept(async (request, send) =>
    request.method === 'POST' && request.url.endsWith('/ideas')
      ? new Response(
          JSON.stringify({ code: 'refused', message: 'Not this one' }),
          { status: 422, headers: { 'content-type': 'application/json' } },
        )
      : send(),
  );
  await writeIdea('Move the printer');
  await press('Save draft');
  await screen.findByText('Needs attention');
  expect(screen.getByText('Not this one')).toBeOnTheScreen();

  await press('Discard');
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Discard' }).at(-1)!,
  );
  await waitFor(() =>
    expect(screen.queryByText('Move the printer')).toBeNull(),
  );
});
