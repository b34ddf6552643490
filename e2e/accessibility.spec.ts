import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { addReward, earnPoints } from './support/rewards.ts';
import { samplePhoto } from './support/samplePhoto.ts';

async function expectAccessible(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  // Polled, because a sheet that is still fading in has too little contrast.
  await expect
    .configure({ soft: true })
    .poll(
      async () => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        return violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`),
        );
      },
      { message: page.url(), timeout: 10_000 },
    )
    .toEqual([]);
}

test('axe finds nothing on the way in', async ({ page, org }) => {
  await page.goto('/app/request-access');
  await expectAccessible(page);
  await page.goto('/');
  await expectAccessible(page);
  await page.getByLabel('Work e-mail').fill(org.admin.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
});

test('axe finds nothing on any screen', async ({ org, open }) => {
  test.slow();
  const { admin } = org;
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const ideas = [await earnPoints(admin, admin, 100)];
  for (const step of [
    'relate',
    'verify',
    'expand',
    'review',
    'done',
  ] as const) {
    ideas.push(await ideaAt(step, { author: admin, verifiers }));
  }
  const bens = await ideaAt('verify', { author: verifiers[0]! });
  await verifiers[0]!.api.post(
    `/ideas/${bens.id}/media`,
    mediaForm(await samplePhoto(), { step: 'relate' }),
  );
  await admin.api.post(`/ideas/${bens.id}/comments`, { text: 'Good one.' });
  await admin.api.post('/redemptions', {
    rewardId: (await addReward(admin)).id,
  });

  const page = await open(admin);
  for (const path of [
    ...[
      'feed',
      'new',
      'search?q=shadow',
      'verify',
      'inbox',
      'score',
      'impact',
      'profile',
      'admin',
    ],
    ...ideas.map(({ id }) => `ideas/${id}`),
    ...['comments', 'people', 'history'].map(
      (focus) => `ideas/${bens.id}?focus=${focus}`,
    ),
    `ideas/${ideas.at(-1).id}/story`,
    ...[
      'people',
      `people/${admin.id}`,
      'invite',
      'teams',
      'rewards',
      'redemptions',
      'point-rules',
      'organization',
      'actions',
    ].map((section) => `admin/${section}`),
  ]) {
    await page.goto(`/app/${path}`);
    await expectAccessible(page);
  }

  // In a wide window, and with other tabs still mounted behind the open one.
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const name of ['Feed', 'Score & rewards']) {
    await page.getByRole('navigation').getByLabel(name).click();
    await expectAccessible(page);
  }
});

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  await expect
    .poll(
      async () => {
        await page.keyboard.press('Tab');
        return control.evaluate((element) => element.matches(':focus'));
      },
      { intervals: [20] },
    )
    .toBe(true);
}

test('an idea is filed by keyboard alone', async ({ org, open }) => {
  const page = await open(await org.add('Ana Ruiz'));
  const mine = page.getByRole('tab', { name: 'Mine' });
  await tabTo(page, mine);
  await page.keyboard.press('Space');
  await expect(mine).toHaveAttribute('aria-selected', 'true');

  await expect(page.getByText('No ideas yet')).toBeVisible();
  await tabTo(page, page.getByRole('button', { name: 'New idea' }));
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Label the racks\n');
  await expect(page.getByLabel('Problem')).toBeFocused();
  await page.keyboard.type('Nobody finds the spare belts.');
  await tabTo(page, page.getByRole('button', { name: 'Submit' }));
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/app\/ideas\//);
});
