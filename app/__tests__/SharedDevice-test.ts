import { becomeShared } from '../src/effects/session/becomeShared';
import { holdUnlocked, noteActivity } from '../src/helpers/activity';
import {
  forgetEnrolment,
  saveEnrolment,
} from '../src/helpers/device/sharedDevice';
import { signInAs, startApp, until } from './support/app';
import { network } from './support/network';
import { newOrganization, site } from './support/server';

const realNow = Date.now;
let skippedMs = 0;
const skipMinutes = (minutes: number) => (skippedMs += minutes * 60_000);

beforeEach(() => {
  skippedMs = 0;
  Date.now = () => realNow() + skippedMs;
});
afterEach(async () => {
  Date.now = realNow;
  await forgetEnrolment();
});

test('a shared device stays open while filming, but not for good, and a touch after sleep locks it', async () => {
  const org = await newOrganization();
  const store = await startApp({ as: org.admin });
  const status = () => store.getState().session.status;
  await store.dispatch(becomeShared('token'));
  expect(status()).toBe('signedOut');

  await signInAs(store, await org.add('Ana'));
  const stopFilming = holdUnlocked();
  skipMinutes(3);
  await until(() => network.requests.includes('POST /auth/keep-alive'));
  stopFilming();
  skipMinutes(1.5);
  noteActivity();
  expect(status()).toBe('signedIn');
  skipMinutes(2);
  noteActivity();
  expect(status()).toBe('signedOut');

  await signInAs(store, await org.add('Bo'));
  const stopStopwatch = holdUnlocked();
  skipMinutes(30);
  await until(() => status() === 'signedOut');
  stopStopwatch();
});

test("an enrolment that was cut short does not leave the admin's session on the device", async () => {
  const { admin } = await newOrganization();
  await startApp({ as: admin });
  await saveEnrolment({ server: site.url, token: 'token' });

  const store = await startApp();
  expect(store.getState().session.status).toBe('signedOut');
  await until(() =>
    admin.api.get('/me').then(
      () => false,
      () => true,
    ),
  );
});
