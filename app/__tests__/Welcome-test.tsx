import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Linking from 'expo-linking';
import { Root } from '../src/Root';
import { lostConnection, network } from './support/network';
import { renderWithStore } from './support/render';
import { newOrganization, site } from './support/server';

const press = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function askForCode(email: string) {
  await fireEvent.changeText(
    await screen.findByLabelText('Work e-mail'),
    email,
  );
  await press('Send me a code');
}

const enterCode = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Code'), text);

test('a wrong code is refused, and a pasted subject line signs in', async () => {
  const { domain } = await newOrganization();
  await renderWithStore(<Root />);
  await askForCode(` Ana@${domain.toUpperCase()} `);
  const code = await site.mail.nextCode(`ana@${domain}`);

  await enterCode(code === '000000' ? '111111' : '000000');
  await screen.findByText(/That code is not right/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');

  await enterCode(`${code.slice(0, 3)} ${code.slice(3)} is your code`);
  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Impact')).toBeNull();
});

test('an address that is not one is not sent', async () => {
  await renderWithStore(<Root />);
  await askForCode('ana');
  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  expect(network.requests).not.toContain('POST /auth/domain-check');
});

test('an unreachable server offers Retry and keeps the address', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />);
  network.intercept(() => Promise.reject(lostConnection()));
  await askForCode(admin.email);
  await screen.findByText(/out of reach/);

  network.intercept(undefined);
  await press('Retry');
  expect(await screen.findByText(new RegExp(admin.email))).toBeOnTheScreen();
});

test('a deactivated person is told why they cannot sign in', async () => {
  const org = await newOrganization();
  const ana = await org.add('Ana Ruiz');
  await renderWithStore(<Root />);
  await askForCode(ana.email);
  const code = await site.mail.nextCode(ana.email);
  await org.admin.api.patch(`/admin/people/${ana.id}`, { active: false });

  await enterCode(code);
  expect(await screen.findByText(/deactivated/)).toBeOnTheScreen();
});

test('a server that arrives by link is used only once confirmed', async () => {
  const { store } = await renderWithStore(<Root />);
  const offered = site.url.replace('localhost', '127.0.0.1');
  const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  const scan = () =>
    act(() =>
      openLink({
        url: `frontline://connect?server=${encodeURIComponent(offered)}`,
      }),
    );

  await scan();
  expect(screen.getByText(offered)).toBeOnTheScreen();
  await press('Cancel');
  expect(store.getState().session.server).toBe(site.url);

  await scan();
  await press('Connect');
  expect(await screen.findByText(`Server: ${offered}`)).toBeOnTheScreen();
});

test('a code can be typed after its sheet was closed, and after a restart', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />);
  await askForCode(admin.email);
  await press('Close');
  await press('I already have a code');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();

  await screen.unmount();
  await renderWithStore(<Root />);
  await fireEvent.changeText(
    await screen.findByLabelText('Work e-mail'),
    admin.email,
  );
  await press('I already have a code');
  await enterCode(await site.mail.nextCode(admin.email));
  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
  expect(
    network.requests.filter((line) => line === 'POST /auth/code'),
  ).toHaveLength(1);
});

test('a code can be typed when the mail server was slower than the app would wait', async () => {
  const { admin } = await newOrganization();
  await renderWithStore(<Root />);
  network.intercept(async (request, send) => {
    const reply = await send();
    if (!request.url.endsWith('/auth/code')) return reply;
    throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
  });
  await askForCode(admin.email);
  await screen.findByText(/taking longer than usual/);
  await enterCode(await site.mail.nextCode(admin.email));
  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
});

test('a link that opened the app leads to its screen after the sign-in', async () => {
  const { admin } = await newOrganization();
  jest.mocked(Linking.getLinkingURL).mockReturnValue('frontline://score');
  await renderWithStore(<Root />);
  await askForCode(admin.email);
  await enterCode(await site.mail.nextCode(admin.email));
  expect(await screen.findByText('Your balance')).toBeOnTheScreen();
});
