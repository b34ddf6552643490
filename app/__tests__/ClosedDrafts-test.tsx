import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Account } from '../../e2e/support/organization.ts';
import { feedApi } from '../src/api/feed';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { NewIdeaScreen } from '../src/screens/NewIdeaScreen/NewIdeaScreen';
import type { AppStore } from '../src/store';
import { goOffline, startApp, until } from './support/app';
import { network } from './support/network';
import { wipePhone } from './support/phoneFiles';
import { renderScreen } from './support/render';
import { newOrganization } from './support/server';
import {
  allSent,
  attachPhoto,
  queueOf,
  submitDraft,
  typeDraft,
} from './support/work';

const BIN = { title: 'Move teh bin', relateText: 'It is a long walk.' };

let ana: Account;
let store: AppStore;
let id: string;

const onServer = (ideaId = id) => ana.api.get(`/ideas/${ideaId}`);
const saveNow = () =>
  store.dispatch(outboxActions.saveQueued({ id, now: Date.now() }));
const openForm = (draftId = id) =>
  renderScreen(NewIdeaScreen, { params: { draftId } });

beforeAll(async () => {
  ana = await (await newOrganization()).add('Ana Lima');
});
beforeEach(async () => {
  store = await startApp({ as: ana });
  id = typeDraft(store, BIN);
  saveNow();
  await allSent(store);
});
afterEach(wipePhone);

describe('a queued Submit that arrives while its form is open', () => {
  beforeEach(async () => {
    await goOffline(store);
    submitDraft(store, id);
    ({ store } = await openForm());
    await screen.findByText('This idea is waiting to be submitted.');
    network.goOnline();
    await screen.findByText('This idea has been submitted.');
  });

  test('takes a correction that is typed afterwards', async () => {
    await fireEvent.changeText(screen.getByLabelText(/^Title/), 'Move the bin');
    await fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await waitFor(async () =>
      expect((await onServer()).title).toBe('Move the bin'),
    );
  });

  test('still lets a photo be taken back from colleagues', async () => {
    const photo = await attachPhoto(store, id, { isDraft: true });
    await until(async () => (await onServer()).media.length === 1);
    typeDraft(store, { title: 'Move the bin' }, id);
    store.dispatch(
      outboxActions.mediaWithdrawn({ id: photo, ideaId: id, now: Date.now() }),
    );
    await waitFor(async () => expect((await onServer()).media).toEqual([]));
  });
});

test('the form of a draft that has been submitted leads to its idea', async () => {
  await ana.api.post(`/ideas/${id}/submit`);
  const { navigations } = await openForm();
  await waitFor(() =>
    expect(navigations).toMatchObject([{ name: 'IdeaDetail', params: { id } }]),
  );
});

test.each([
  ['its upload', () => undefined],
  ['opening it', () => store.dispatch(feedApi.endpoints.getIdea.initiate(id))],
])(
  'a photo outlives a draft that another phone has discarded, when %s finds that out',
  async (_, findOut) => {
    await goOffline(store);
    await attachPhoto(store, id, { isDraft: true });
    await ana.api.delete(`/ideas/${id}`);
    network.goOnline();
    await findOut();
    await until(() => !(id in store.getState().outbox.drafts));

    const [kept] = Object.keys(store.getState().outbox.drafts);
    await waitFor(async () =>
      expect(await onServer(kept)).toMatchObject({ ...BIN, media: [{}] }),
    );
  },
);

test('a refused draft is sent again when typing pauses, not with each key', async () => {
  const refusal = { code: 'too_many_drafts', message: 'Too many' };
  network.intercept(async (request, send) =>
    request.method === 'POST'
      ? Response.json(refusal, { status: 422 })
      : send(),
  );
  id = typeDraft(store, BIN);
  saveNow();
  await until(() => queueOf(store)[0]?.refusal === refusal.message);

  network.intercept(undefined);
  typeDraft(store, { title: 'Move the bin' }, id);
  expect(queueOf(store)).toEqual([]);
  await allSent(store);
  expect((await onServer()).title).toBe('Move the bin');
});
