import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Account } from '../../e2e/support/organization.ts';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { FeedScreen } from '../src/screens/FeedScreen/FeedScreen';
import { NewIdeaScreen } from '../src/screens/NewIdeaScreen/NewIdeaScreen';
import type { AppStore } from '../src/store';
import { goOffline, startApp, until } from './support/app';
import { lostConnection, network } from './support/network';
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

jest.mock('../src/helpers/wait', () => ({
  ...jest.requireActual('../src/helpers/wait'),
  backoffMs: () => 5,
}));

const BIN = { title: 'Move the scrap bin', relateText: 'It is a long walk.' };

let ana: Account;
let store: AppStore;
let id: string;

const onServer = (ideaId = id) => ana.api.get(`/ideas/${ideaId}`);
const onDevice = () => store.getState().outbox.drafts[id];
const saveNow = () =>
  store.dispatch(outboxActions.saveQueued({ id, now: Date.now() }));
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const openForm = async () => {
  ({ store } = await renderScreen(NewIdeaScreen, { params: { draftId: id } }));
};

async function onOtherPhone(changes: object) {
  const { updatedAt } = await onServer();
  await ana.api.patch(`/ideas/${id}`, {
    ...changes,
    expectedUpdatedAt: updatedAt,
  });
}

/** Lets the next matching request arrive, and cuts the network before its reply. */
function dropAfter(matches: (request: Request) => boolean) {
  return new Promise<void>((resolve) =>
    network.intercept(async (request, send) => {
      const reply = await send();
      if (!matches(request)) return reply;
      network.intercept(undefined);
      network.goOffline();
      resolve();
      throw lostConnection();
    }),
  );
}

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

describe('changed offline here and also on another phone', () => {
  beforeEach(() => goOffline(store));

  test('a draft keeps both changes when they are to different fields', async () => {
    typeDraft(store, { proposal: 'Wheels' }, id);
    saveNow();
    await onOtherPhone({ title: 'Move both bins' });
    network.goOnline();
    await allSent(store);
    const both = { title: 'Move both bins', proposal: 'Wheels' };
    expect(await onServer()).toMatchObject(both);
    expect(onDevice()?.fields).toMatchObject(both);
  });

  test('one field waits for a choice, and its queued Submit for its author', async () => {
    typeDraft(store, { relateText: 'It is a long walk. We spill.' }, id);
    submitDraft(store, id);
    const theirs = 'It is a long walk. It takes ten minutes.';
    await onOtherPhone({ relateText: theirs });
    network.goOnline();
    await until(() => queueOf(store).length === 0);
    expect(await onServer()).toMatchObject({
      step: 'draft',
      relateText: theirs,
    });

    await openForm();
    await screen.findByText('On the other device');
    expect(screen.queryByText(/Someone else/)).toBeNull();
    await fireEvent.press(await screen.findByText('Keep both'));
    await press('Save choice');
    const both = `${theirs} We spill.`;
    await screen.findByDisplayValue(both);
    await press('Submit');
    await waitFor(async () =>
      expect(await onServer()).toMatchObject({
        step: 'relate',
        relateText: both,
      }),
    );
  });

  test('a queued Submit publishes neither the old text nor the unseen one', async () => {
    submitDraft(store, id);
    await onOtherPhone({ relateText: 'Half a new thou' });
    network.goOnline();
    await allSent(store);
    expect(await onServer()).toMatchObject({
      step: 'draft',
      relateText: 'Half a new thou',
    });
    expect(onDevice()?.submitPause).toBe('changedElsewhere');
  });

  test('a draft discarded there goes on here under a new id, with its photo, unsubmitted', async () => {
    typeDraft(store, { proposal: 'Wheels' }, id);
    await attachPhoto(store, id, { isDraft: true });
    submitDraft(store, id);
    await ana.api.delete(`/ideas/${id}`);
    network.goOnline();
    await until(() => onDevice() === undefined);
    await allSent(store);

    const [kept] = Object.values(store.getState().outbox.drafts);
    expect(kept?.submitPause).toBe('discardedElsewhere');
    await waitFor(async () =>
      expect(await onServer(kept!.id)).toMatchObject({
        ...BIN,
        step: 'draft',
        proposal: 'Wheels',
        media: [{}],
      }),
    );
  });

  test('a queued Submit does not bring back a draft that was discarded there', async () => {
    submitDraft(store, id);
    await ana.api.delete(`/ideas/${id}`);
    network.goOnline();
    await allSent(store);
    expect(store.getState().outbox.drafts).toEqual({});
  });
});

test('a change that comes just before the Submit stops it', async () => {
  network.intercept(async (request, send) => {
    if (request.url.endsWith('/submit'))
      await onOtherPhone({ title: 'Unseen' });
    return send();
  });
  submitDraft(store, id);
  await allSent(store);
  expect(await onServer()).toMatchObject({ step: 'draft', title: 'Unseen' });
});

test("a save whose reply was lost is not taken for another phone's", async () => {
  const arrived = dropAfter(({ method }) => method === 'PATCH');
  typeDraft(store, { title: 'Move the bi' }, id);
  saveNow();
  await arrived;
  typeDraft(store, { title: 'Move the bins' }, id);
  submitDraft(store, id);
  store = await startApp();
  network.goOnline();
  await allSent(store);
  expect(await onServer()).toMatchObject({
    step: 'relate',
    title: 'Move the bins',
  });
});

test('an open form shows what another phone writes, and outlives its discard', async () => {
  await openForm();
  await screen.findByDisplayValue(BIN.title);
  await onOtherPhone({ title: 'Move both bins' });
  await screen.findByDisplayValue('Move both bins');

  await ana.api.delete(`/ideas/${id}`);
  await until(() => onDevice() === undefined);
  await fireEvent.changeText(screen.getByLabelText(/^Problem/), 'Still far.');
  await press('Submit');
  await waitFor(async () =>
    expect((await ana.api.get('/ideas')).items).toContainEqual(
      expect.objectContaining({ title: 'Move both bins', step: 'relate' }),
    ),
  );
});

describe('after a queued Submit', () => {
  test('fixing a typo pauses it, which the Feed says, and one tap resumes it', async () => {
    await goOffline(store);
    submitDraft(store, id);
    typeDraft(store, { title: 'Move the scrap bins' }, id);
    network.goOnline();
    ({ store } = await renderScreen(FeedScreen));
    await screen.findByText(/You changed this draft after Submit/);
    await allSent(store);
    expect((await onServer()).step).toBe('draft');

    await press('Submit');
    await allSent(store);
    expect(await onServer()).toMatchObject({
      step: 'relate',
      title: 'Move the scrap bins',
    });
  });

  test('a fix reaches the idea even if the first Submit had arrived', async () => {
    const arrived = dropAfter(({ url }) => url.endsWith('/submit'));
    submitDraft(store, id);
    await arrived;
    typeDraft(store, { title: 'Move the scrap bins' }, id);
    submitDraft(store, id);
    network.goOnline();
    await allSent(store);
    expect(await onServer()).toMatchObject({
      step: 'relate',
      title: 'Move the scrap bins',
    });
  });

  test('Keep as draft withdraws it', async () => {
    await goOffline(store);
    submitDraft(store, id);
    await openForm();
    await press('Keep as draft');
    network.goOnline();
    await allSent(store);
    expect((await onServer()).step).toBe('draft');
  });
});
