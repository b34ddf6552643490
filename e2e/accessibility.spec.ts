import { expectAccessible } from './support/axe.ts';
import { button } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { setOffline, writeComment } from './support/offline.ts';
import { addReward, earnPoints } from './support/rewards.ts';
import { samplePhoto } from './support/samplePhoto.ts';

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
  await verifiers[0]!.api.post(
    `/ideas/${bens.id}/media`,
    mediaForm(await samplePhoto(), { step: 'verify' }),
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
      `teams/${bens.teamId}`,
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

test('axe finds nothing on an empty, failed or offline screen', async ({
  org,
  open,
}) => {
  test.slow();
  const page = await open(org.admin);
  for (const path of [
    'feed',
    'search',
    'verify',
    'inbox',
    'score',
    'impact',
    'admin/redemptions',
    `ideas/${crypto.randomUUID()}`,
  ]) {
    await page.goto(`/app/${path}`);
    await expectAccessible(page);
  }

  await page.route(
    (url) => url.pathname === '/admin/point-rules',
    (route) => route.fulfill({ status: 500 }),
  );
  await page.goto('/app/admin/point-rules');
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);

  const idea = await ideaAt('experiment', { author: org.admin });
  await page.goto(`/app/ideas/${idea.id}`);
  await button(page, 'Advance to Verify').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Comments' }).click();
  await setOffline(page, true);
  await writeComment(page, 'For the night shift.');
  await expectAccessible(page);
});
