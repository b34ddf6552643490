import { expect, test } from './support/index.ts';
import { setOffline, writeDraft } from './support/offline.ts';
import { choosePin, enrol, press, scanBadge } from './support/sharedTablet.ts';

test('a worker with no mailbox signs in by card, records an idea on a shared tablet, and hands it over', async ({
  org,
  open,
  page: phone,
}) => {
  for (const [displayName, employeeNumber] of [
    ['Ana Ruiz', '00417'],
    ['Bo Lind', '00418'],
  ])
    await org.admin.api.post('/admin/accounts', {
      displayName,
      employeeNumber,
    });

  const tablet = await open(org.admin, '/app/admin/cards');
  await press(tablet, 'Make 2 cards');
  const codes = tablet.getByTestId('story').locator('code');
  await expect(codes).toHaveCount(2);
  const [anas = '', bos = ''] = await codes.allTextContents();

  await tablet.clock.install();
  await enrol(tablet, 'Line 2');
  await expect
    .poll(() =>
      org.admin.api.get('/me').then(
        () => 'open',
        () => 'ended',
      ),
    )
    .toBe('ended');

  await phone.goto(`/app/#card=${anas.replaceAll('-', '')}`);
  await choosePin(phone, '123456');
  await expect(phone.getByText('too easy to guess')).toBeVisible();
  await choosePin(phone, '٤٨٢٩١٧');
  await expect(phone.getByText('No ideas yet')).toBeVisible();

  const signedInAs = (name: string) =>
    tablet.getByRole('region', { name: new RegExp(`Signed in as.*${name}`) });
  const idea = tablet.getByText('Mirror at the blind corner');
  await scanBadge(tablet, '00417', '482917');
  await expect(signedInAs('Ana Ruiz')).toBeVisible();
  await setOffline(tablet, true);
  await writeDraft(tablet, 'Mirror at the blind corner');
  await press(tablet, 'Save draft');
  await expect(tablet.getByTestId('feed-card')).toContainText(
    'Waiting to send',
  );
  await press(tablet, 'Hand over');
  await expect(tablet.getByText('Who is next?')).toBeVisible();
  await setOffline(tablet, false);

  await press(tablet, 'I have a sign-in card');
  await tablet.getByLabel('Code on your card').fill(bos.toLowerCase());
  await tablet.keyboard.press('Enter');
  await choosePin(tablet, '906142');
  await expect(signedInAs('Bo Lind')).toBeVisible();
  await expect(tablet.getByText('No ideas yet')).toBeVisible();
  await expect(tablet.getByText(/Ana Ruiz|Mirror/)).toHaveCount(0);

  // Asleep: the clock moves on, and no timer runs.
  await tablet.clock.setSystemTime(Date.now() + 3 * 60_000);
  await scanBadge(tablet, '00417', '482917');
  await expect(idea).toBeVisible();
  await expect(tablet.getByTestId('feed-card')).toContainText('Saved');

  await tablet.reload();
  await expect(signedInAs('Ana Ruiz')).toBeVisible();
  await tablet.goto('about:blank');
  await tablet.clock.setSystemTime(Date.now() + 6 * 60_000);
  await tablet.goto('/app/score');
  await expect(tablet.getByText('Who is next?')).toBeVisible();
});
