import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';
import {
  advanceTo,
  balances,
  button,
  expectStep,
  field,
} from './support/cycle.ts';
import { expect, mediaForm, test } from './support/index.ts';
import { mediaOn, plainPhoto } from './support/media.ts';
import { setOffline, untilStored } from './support/offline.ts';

async function fillSlot(page: Page, side: string, colour: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `${side}: add photo or video`).click();
  await button(page.getByRole('dialog'), /Choose from library/).click();
  await (await chooser).setFiles(await plainPhoto(colour));
  await button(page, /^Use /).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a fix written offline from a team’s code reaches Verify, and its second attempt gets its own After', async ({
  org,
  open,
  site,
}) => {
  const dock = await org.admin.api.post('/admin/teams', { name: 'Dock' });
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const page = await open({ ...ana, token: '' }, `/app/new?teamId=${dock.id}`);
  await page.getByLabel('Work e-mail').fill(ana.email);
  await button(page, 'Send me a code').click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await site.mail.nextCode(ana.email));

  await button(page, 'Already fixed it?').click();
  await field(page, 'What I did').fill('Hung a holder. It took a minute.');
  await button(page, 'It is not fixed yet').click();
  await expect(field(page, 'Title')).toHaveValue('Hung a holder');
  await button(page, 'Already fixed it?').click();
  await field(page, 'What is better now').fill('Nobody walks for tape.');
  await untilStored(page, 'Nobody walks for tape.');
  await page.reload();
  await fillSlot(page, 'Before', 'red');
  await setOffline(page, true);
  await fillSlot(page, 'After', 'green');
  await field(page, 'What was wrong').fill('The tape was far away.');
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expect(page.getByText('Waiting to submit')).toBeVisible();
  await setOffline(page, false);

  const mine = async () => (await ana.api.get('/ideas?filter=mine')).items;
  await expect
    .poll(mine)
    .toMatchObject([
      { title: 'Hung a holder', step: 'verify', teamName: 'Dock' },
    ]);
  const [{ id }] = await mine();
  const path = `/ideas/${id}`;
  const files = await mediaOn(ana, id, 2);
  const idAt = (at: string) => files.find(({ step }: any) => step === at).id;
  expect(await ana.api.get(path)).toMatchObject({
    experimentText: 'Hung a holder. It took a minute.',
    verifyResult: 'Nobody walks for tape.',
    beforeMediaId: idAt('relate'),
    afterMediaId: idAt('experiment'),
  });
  expect(await balances(ana)).toEqual([20]);

  await ben.api.post(`${path}/votes`, { vote: 'reject' });
  const add = async (colour: string) =>
    ana.api.post(
      `${path}/media`,
      mediaForm((await plainPhoto(colour)).buffer, { step: 'experiment' }),
    );
  await add('grey');
  const best = await add('blue');
  await page.goto(`/app${path}`);
  await expectStep(page, 'Experiment');
  await expect(page.getByTestId('pair-after')).toContainText('attempt 2');
  await button(page, 'Choose others').click();
  await expectAccessible(page);
  await page
    .getByRole('radiogroup', { name: 'After' })
    .getByRole('radio')
    .last()
    .click();
  await button(page, 'Use these').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await advanceTo(page, 'Verify');
  expect((await ana.api.get(path)).afterMediaId).toBe(best.id);

  await button(page, /^Attempt 1/).click();
  await expect(
    page.getByTestId('attempts').getByTestId('pair-after'),
  ).toContainText(/Ana Ruiz.*Experiment, attempt 1/);
});
