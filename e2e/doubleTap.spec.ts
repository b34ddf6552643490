import type { Locator, Page } from '@playwright/test';
import { createAuthenticator } from '../server/test/authenticator.ts';
import { button, edit, field, ideaPath } from './support/cycle.ts';
import { STEP_FIELDS } from './support/ideas.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { addReward } from './support/rewards.ts';
import { samplePhoto } from './support/samplePhoto.ts';

const GLOVED = { hasTouch: true };

async function centreOf(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Stops the page's clock, so that the time between taps is exact however busy the machine is. */
async function stopClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/**
 * Taps a control, and its place again 120 and 400 ms later, the last time when `outcome` has come
 * about. Only the first tap may reach anything.
 */
async function tapRepeatedly(control: Locator, outcome: () => Promise<void>) {
  const page = control.page();
  const { x, y } = await centreOf(control);
  const reached = await page.evaluateHandle(() => {
    const names: string[] = [];
    addEventListener(
      'click',
      ({ target }) => {
        const { dataset, ariaLabel, textContent } = target as HTMLElement;
        if (dataset.testid !== 'tap-shield')
          names.push(ariaLabel ?? textContent);
      },
      { capture: true },
    );
    return names;
  });
  const tap = (await page.evaluate(() => navigator.maxTouchPoints > 0))
    ? (drift: number) => page.touchscreen.tap(x + drift, y - drift)
    : (drift: number) => page.mouse.click(x + drift, y - drift);

  await stopClock(page);
  await tap(0);
  await page.clock.runFor(120);
  await tap(8);
  await page.clock.runFor(280);
  await outcome();
  await tap(-8);
  await page.clock.resume();
  expect(await reached.jsonValue()).toHaveLength(1);
  await outcome();
}

const dialogs = (page: Page, count: number) => () =>
  expect(page.locator('[aria-modal]')).toHaveCount(count);

test('a double tap declines one applicant, and only when asked', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('relate', { author: org.admin });
  for (const name of ['Ben Cole', 'Caro Lind'])
    await (await org.add(name)).api.post(`/ideas/${idea.id}/join-requests`);
  const page = await open(org.admin, `${ideaPath(idea)}?focus=people`, GLOVED);
  const requests = button(page, /^Decline ./);

  await tapRepeatedly(requests.first(), dialogs(page, 1));
  await expect(requests).toHaveCount(2);
  await tapRepeatedly(button(page, 'Decline'), () =>
    expect(requests).toHaveCount(1),
  );
  await dialogs(page, 0)();
});

test('a double tap removes one team member, and Undo restores their teams exactly', async ({
  org,
  open,
}) => {
  const team = await org.admin.api.post('/admin/teams', { name: 'Packing' });
  const ben = await org.add('Ben Cole', { teamIds: [team.id] });
  await org.add('Caro Lind', { teamIds: [team.id] });
  const page = await open(org.admin, `/app/admin/teams/${team.id}`, GLOVED);
  const members = button(page, /^Remove .* from the team/);

  await tapRepeatedly(members.first(), () => expect(members).toHaveCount(1));
  await button(page, 'Undo').click();
  await expect(members).toHaveCount(2);
  expect((await ben.api.get('/me')).teams).toMatchObject([{ name: 'Packing' }]);
});

test('a double tap removes one passkey, and does not pass through a closing sheet', async ({
  org: { admin },
  site,
  open,
}) => {
  for (let count = 0; count < 2; count++) {
    const options = await admin.api.post('/me/passkeys/options');
    const made = createAuthenticator(site.url).create(options);
    await admin.api.post('/me/passkeys', made);
  }
  const page = await open(admin, '/app/profile', GLOVED);
  const passkeys = button(page, /^Remove the passkey/);
  await button(page, /^Passkeys/).click();

  await tapRepeatedly(passkeys.first(), dialogs(page, 2));
  await tapRepeatedly(button(page, 'Remove'), () =>
    expect(passkeys).toHaveCount(1),
  );
  await page.keyboard.press('Escape');

  await button(page, 'Change name').click();
  await tapRepeatedly(button(page, 'Cancel'), dialogs(page, 0));
  await expect(page).toHaveURL(/profile$/);
});

test('a double tap on Advance moves one step', async ({
  org: { admin },
  open,
}) => {
  const idea = await ideaAt('relate', { author: admin });
  await edit(admin, idea, STEP_FIELDS.experiment);
  const page = await open(admin, ideaPath(idea), GLOVED);
  await tapRepeatedly(button(page, 'Advance to Experiment'), () =>
    expect(button(page, 'Advance to Verify')).toBeVisible(),
  );
});

test('a double click retires a reward and does not offer it again', async ({
  org: { admin },
  open,
}) => {
  await addReward(admin);
  const page = await open(admin, '/app/admin/rewards');
  await tapRepeatedly(button(page, /^Retire/), () =>
    expect(button(page, /^Offer/)).toBeVisible(),
  );
});

test('a double tap does not answer the sheet that it opens', async ({
  org,
  open,
}) => {
  await ideaAt('verify', { author: await org.add('Ana Ruiz') });
  const page = await open(org.admin, '/app/verify', GLOVED);
  await tapRepeatedly(button(page, 'Confirm'), () =>
    expect(button(page, 'I saw it')).toBeEnabled(),
  );
});

test('a double tap decides one field in Two versions', async ({
  org,
  open,
}) => {
  const ben = await org.add('Ben Cole');
  const idea = await ideaAt('relate', {
    author: org.admin,
    collaborators: [ben],
  });
  const page = await open(org.admin, ideaPath(idea), GLOVED);
  await button(page, 'Edit Relate').click();
  await field(page, 'Title').fill('My title');
  await field(page, 'Problem').fill('My problem.');
  await edit(ben, idea, { title: 'His title', relateText: 'His problem.' });

  const sheet = page.getByRole('dialog');
  const undecided = () => expect(sheet).toContainText('My problem.');
  await tapRepeatedly(button(page, 'Save'), dialogs(page, 1));
  await tapRepeatedly(field(sheet, 'Keep theirs').first(), undecided);
});

test('quick taps count on Next, and on different controls', async ({
  org: { admin },
  open,
}) => {
  const idea = await ideaAt('relate', { author: admin });
  for (let count = 0; count < 3; count++) {
    const form = mediaForm(await samplePhoto(), { step: 'relate' });
    await admin.api.post(`/ideas/${idea.id}/media`, form);
  }
  const page = await open(admin, ideaPath(idea), GLOVED);
  async function tapQuickly(...controls: Locator[]) {
    const places = [];
    for (const control of controls) places.push(await centreOf(control));
    await stopClock(page);
    for (const { x, y } of places) {
      await page.touchscreen.tap(x, y);
      await page.clock.runFor(120);
    }
    await page.clock.resume();
  }

  await button(page, 'Photo 1 of 3').click();
  await tapQuickly(button(page, 'Next'), button(page, 'Next'));
  await expect(page.getByRole('dialog')).toContainText('3 of 3');

  await page.goto('/app/profile');
  await button(page, /^Notification/).click();
  const switches = page.getByRole('switch');
  await tapQuickly(switches.nth(0), switches.nth(1));
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});
