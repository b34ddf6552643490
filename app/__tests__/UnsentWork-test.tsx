import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import { ideaAt } from '../../e2e/support/ideas.ts';
import type { Account } from '../../e2e/support/organization.ts';
import { UploadRow } from '../src/components/media/UploadRow';
import { outboxActions } from '../src/reducers/outbox.reducer';
import { sessionEnded } from '../src/reducers/session.reducer';
import { UnsentItem } from '../src/screens/IdeaDetailScreen/comments/UnsentItem';
import { SignOutButton } from '../src/screens/ProfileScreen/SignOutButton';
import { goOffline, signInAs, startApp, until } from './support/app';
import { network } from './support/network';
import { renderWithStore } from './support/render';
import { newOrganization } from './support/server';
import { allSent } from './support/work';

let org: Awaited<ReturnType<typeof newOrganization>>;
let ana: Account;

beforeAll(async () => {
  org = await newOrganization();
  ana = await org.add('Ana Lima');
});

test('VoiceOver hears why an upload or a comment failed', async () => {
  const say = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockClear();
  const status = { is: 'failed', reason: 'No room.' } as const;
  await renderWithStore(
    <>
      <UploadRow
        upload={{ id: 'a', kind: 'video', caption: '', status }}
        onRetry={jest.fn()}
      />
      <UnsentItem
        idea={await ideaAt('relate', { author: ana })}
        comment={{
          id: 'b',
          text: 'Too late',
          mentionIds: [],
          createdAt: '2026-03-01T08:00:00Z',
          status: 'attention',
          refusal: 'It is archived.',
        }}
        onEdit={jest.fn()}
        onRetry={jest.fn()}
        onDiscard={jest.fn()}
      />
    </>,
    { as: ana },
  );
  expect(say.mock.calls.map(([message]) => message)).toEqual([
    expect.stringMatching(/^Video: .+ No room\.$/),
    'It is archived.',
  ]);
});

test('Sign out warns of a withdrawal, which then waits for its author', async () => {
  const ben = await org.add('Ben Okoro');
  const { id: ideaId } = await ideaAt('relate', { author: ben });
  const path = `/ideas/${ideaId}/comments`;
  const { id } = await ben.api.post(path, { text: 'Wrong idea' });
  const { store } = await renderWithStore(<SignOutButton />, { as: ben });
  await goOffline(store);
  await act(() =>
    store.dispatch(
      outboxActions.commentWithdrawn({ id, ideaId, now: Date.now() }),
    ),
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText(/^1 thing that you took back has not been removed/);
  await fireEvent.press(
    screen.getByRole('button', { name: 'Sign out anyway' }),
  );
  network.goOnline();
  await until(async () => (await ben.api.send('GET', '/me')).status === 401);
  expect((await ana.api.get(path)).items).toHaveLength(1);

  await signInAs(store, await org.add('Ben Okoro'));
  await allSent(store);
  expect((await ana.api.get(path)).items).toEqual([]);
});

test('the pictures that a person saw leave the phone with their session', async () => {
  const fromDisk = jest.spyOn(Image, 'clearDiskCache');
  const fromMemory = jest.spyOn(Image, 'clearMemoryCache');
  const store = await startApp({ as: ana });
  expect(fromDisk).not.toHaveBeenCalled();
  store.dispatch(sessionEnded({ notice: null }));
  expect(fromDisk).toHaveBeenCalled();
  expect(fromMemory).toHaveBeenCalled();
});
