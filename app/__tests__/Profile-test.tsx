import { act, screen, userEvent } from '@testing-library/react-native';
import * as nativePasskeys from 'react-native-passkeys';
import { createAuthenticator } from '../../server/test/authenticator.ts';
import { newId } from '../src/helpers/newId';
import { passkeyDevice } from '../src/helpers/device/passkeys';
import { useDraft } from '../src/hooks/useDraft';
import { ProfileScreen } from '../src/screens/ProfileScreen/ProfileScreen';
import { PasskeySignIn } from '../src/screens/WelcomeScreen/PasskeySignIn';
import { goOffline, startApp, until } from './support/app';
import { hookIn, renderScreen, renderWithStore } from './support/render';
import { newOrganization, site } from './support/server';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(),
  get: jest.fn(),
}));

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('sign-out warns of an unsent draft, and waits for an answer', async () => {
  const { admin } = await newOrganization();
  const id = newId();
  const draft = await hookIn(await startApp({ as: admin }), () => useDraft(id));
  await act(() => draft.current.save({ title: 'Label the bins' }));
  const { store } = await renderScreen(ProfileScreen, { as: admin });
  await act(() => goOffline(store));

  await press('Sign out');
  expect(await screen.findByText(/1 item has not been sent/)).toBeVisible();
  expect(store.getState().session.status).toBe('signedIn');
  await press('Sign out anyway');
  await act(() => until(() => store.getState().session.status === 'signedOut'));
});

test('without the native module, Profile says that a code still works', async () => {
  await renderScreen(ProfileScreen, { as: (await newOrganization()).admin });
  await press(/Passkeys/);
  expect(await screen.findByText(/always sign in with a code/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeDisabled();
});

describe('with a phone that has passkeys', () => {
  beforeEach(() => {
    jest.spyOn(passkeyDevice, 'isAvailable').mockReturnValue(true);
  });

  test('one made in Profile signs its owner in', async () => {
    const device = createAuthenticator(site.url);
    jest
      .mocked(nativePasskeys.create)
      .mockImplementation(async (options) => device.create(options) as never);
    jest
      .mocked(nativePasskeys.get)
      .mockImplementation(async (options) => device.get(options));
    const { admin } = await newOrganization();
    const profile = await renderScreen(ProfileScreen, { as: admin });
    await press(/Passkeys/);
    await press('Add a passkey');
    expect(await screen.findByText('Not used yet')).toBeVisible();
    await press('Close');
    await press('Sign out');
    await act(() =>
      until(() => profile.store.getState().session.status === 'signedOut'),
    );

    const { store } = await renderWithStore(<PasskeySignIn />);
    await press('Use a passkey');
    await act(() =>
      until(() => store.getState().session.user?.id === admin.id),
    );
  });

  test.each([
    [{ code: 'ERR_USER_CANCELLED', message: '' }, /No passkey was used/],
    [{ code: 'Passkey Get', message: 'UserCancelled' }, /No passkey was used/],
    [{ code: 'Passkey Get', message: 'NotConfigured' }, /A code still works/],
  ])('the system failing with %j is explained', async (error, words) => {
    jest.mocked(nativePasskeys.get).mockRejectedValue(error);
    await renderWithStore(<PasskeySignIn />);
    await press('Use a passkey');
    expect(await screen.findByText(words)).toBeVisible();
  });
});
