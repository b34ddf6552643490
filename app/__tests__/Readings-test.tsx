import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { newId } from '../src/helpers/newId';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { ReadingsPanel } from '../src/screens/IdeaDetailScreen/readings/ReadingsPanel';
import { useMeasuring } from '../src/screens/IdeaDetailScreen/readings/useMeasuring';
import storedReadings from './fixtures/storedReadings-1.json';
import { goOffline, startApp, until } from './support/app';
import { network } from './support/network';
import { hookIn, renderScreen } from './support/render';
import { newOrganization, site } from './support/server';
import { allSent, attachPhoto, comment, queueOf } from './support/work';

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;
beforeEach(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
});

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const readingsOf = async ({ id }: { id: string }) =>
  (await ana.api.get(`/ideas/${id}/readings`)).items;

test('a count taken offline outlives the app, and arrives once with the time it was taken', async () => {
  const idea = await ideaAt('relate', { author: ana });
  const Panel = () => <ReadingsPanel idea={idea} />;
  const first = await renderScreen(Panel, { as: ana });
  await goOffline(first.store);
  await press(/Measure it/);
  for (let count = 0; count < 3; count++) await press(/Tap to count/);
  await press('Take one off');
  await screen.unmount();

  const { store } = await renderScreen(Panel);
  await press(/Your count is at 2/);
  await press('Save as Before');
  await press('Save as Before');
  await press('Undo');
  expect(
    await screen.findByText('1 reading is waiting to be sent.'),
  ).toBeTruthy();
  const [{ takenAt }] = queueOf(store) as any;

  const lost = network.loseReply(/\/ideas\/.*\/readings$/);
  network.goOnline();
  await lost;
  await allSent(store);
  expect(await readingsOf(idea)).toMatchObject([
    { phase: 'before', value: 2, method: 'counter', takenAt },
  ]);
});

test('a refused reading is parked alone', async () => {
  const ben = await org.add('Ben Cole');
  const idea = await ideaAt('relate', { author: ben, collaborators: [ana] });
  const { store } = await renderScreen(() => <ReadingsPanel idea={idea} />, {
    as: ana,
  });
  await ben.api.delete(`/ideas/${idea.id}/collaborators/${ana.id}`);
  await press(/Measure it/);
  await press('Save as Before');
  await press('Close');
  expect(await screen.findByText('Your reading was not sent')).toBeTruthy();

  comment(store, idea.id, 'I counted none');
  await until(() => queueOf(store).length === 1);
  await press('Open');
  await press('Withdraw 0');
  await press('Withdraw');
  await allSent(store);
});

test('a photo chosen as the After becomes it once it has arrived, after a restart too', async () => {
  const idea = await ideaAt('experiment', { author: ana });
  const offline = await startApp({ as: ana });
  await goOffline(offline);
  await attachPhoto(offline, idea.id);
  const mediaId = await attachPhoto(offline, idea.id);
  offline.dispatch(
    outboxActions.pictureChosen({
      ideaId: idea.id,
      side: 'afterMediaId',
      mediaId,
      expectedUpdatedAt: idea.updatedAt,
      now: Date.now(),
    }),
  );
  await until(async () =>
    (await AsyncStorage.getAllKeys()).some((key) =>
      key.includes('afterMediaId'),
    ),
  );
  const restarting = startApp();
  network.goOnline();
  await allSent(await restarting);
  expect(await ana.api.get(`/ideas/${idea.id}`)).toMatchObject({
    afterMediaId: mediaId,
  });
});

test('stored readings, withdrawals, choices and a running count still open', async () => {
  const idea = await ideaAt('relate', { author: ana });
  const body = { phase: 'before', value: 400 };
  const mistake = await ana.api.post(`/ideas/${idea.id}/readings`, body);
  const values: Record<string, string> = {
    SERVER: site.url,
    USER: ana.id,
    IDEA: idea.id,
    READING: newId(),
    WITHDRAWN: mistake.id,
    PHOTO: newId(),
    SEEN: idea.updatedAt,
  };
  const records = JSON.stringify(storedReadings).replace(
    /\$([A-Z]+)/g,
    (_, name) => values[name]!,
  );
  for (const [key, value] of Object.entries(JSON.parse(records)))
    await AsyncStorage.setItem(key, JSON.stringify(value));

  network.goOffline();
  const store = await startApp({ as: ana });
  await until(() => queueOf(store).length === 3);
  network.goOnline();
  await allSent(store);
  expect(await readingsOf(idea)).toMatchObject([{ value: 41.5, unit: 's' }]);
  const [measuring] = (await hookIn(store, () => useMeasuring(idea))).current;
  expect(measuring).toMatchObject({
    phase: 'after',
    count: 17,
    countUnit: 'jams',
    startedAt: 1799240000000,
  });
});
