import type { Page } from '@playwright/test';
import { expect, ideaAt, test } from './support/index.ts';
import type { Site } from './support/organization.ts';

const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();

async function signIn(page: Page, site: Site, email: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await site.mail.nextCode(email));
}

test('addresses follow the screen, through reload, back and forward', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('experiment', { author: ana });
  const page = await open(ana);
  await expect(page).toHaveURL('/app/feed');

  await page.getByTestId('feed-card').click();
  await expect(page).toHaveURL(`/app/ideas/${idea.id}`);
  await page.goBack();
  await expect(page.getByTestId('feed-card')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(shown(page, idea.title)).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/app/feed');
  await page.getByLabel('Score & rewards').first().click();
  await expect(page).toHaveURL('/app/score');
  await expect(page).toHaveTitle('Score & rewards · Frontline Ideas');
  await page.goBack();
  await expect(page.getByTestId('feed-card')).toBeVisible();
});

test('a link opened signed out leads there after sign-in, and not the next person', async ({
  org,
  page,
  site,
}) => {
  const [ana, ben] = [await org.add('Ana Ruiz'), await org.add('Ben Okafor')];
  const idea = await ideaAt('relate', { author: ana });

  await page.goto(`/app/ideas/${idea.id}`);
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
  await page.reload();
  await signIn(page, site, ana.email);
  await expect(shown(page, idea.relateText)).toBeVisible();
  await expect(page).toHaveURL(`/app/ideas/${idea.id}`);

  await page.goto('/app/profile');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await signIn(page, site, ben.email);
  await expect(page).toHaveURL('/app/feed');
});

test('an unknown address, or one above the role, opens the Feed', async ({
  org,
  open,
}) => {
  const page = await open(await org.add('Ana Ruiz'));
  for (const path of ['/app/nowhere', '/app/impact', '/app/admin']) {
    await page.goto(path);
    await expect(page.getByText('No ideas yet')).toBeVisible();
  }
});

test('a half-written idea and a search survive a reload', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Ruiz');
  const idea = await ideaAt('relate', { author: ana });
  const page = await open(ana, '/app/new');
  await page.getByLabel('Title').pressSequentially('Label the racks');
  await expect(page).toHaveURL(/draftId=/);
  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue('Label the racks');

  await page.goto('/app/search');
  await page.getByLabel('Search ideas').fill('shadow');
  await expect(page).toHaveURL('/app/search?q=shadow');
  await page.reload();
  await expect(page.getByRole('button', { name: idea.title })).toBeVisible();
});

test('the Feed is where it was left, after an idea and after another tab', async ({
  org,
  open,
}) => {
  for (let number = 30; number >= 1; number--) {
    await ideaAt('relate', {
      author: org.admin,
      fields: { title: `Idea ${number}.` },
    });
  }
  const page = await open(await org.add('Ana Ruiz'));
  await page.getByText('Idea 1.').hover();
  const card = page.getByTestId('feed-card').filter({ hasText: 'Idea 30.' });
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass();

  await card.click();
  await expect(page).toHaveURL(/\/app\/ideas\//);
  await expect(shown(page, 'We lose minutes')).toBeVisible();
  await page.goBack();
  await expect(card).toBeInViewport();

  await page.getByRole('navigation').getByLabel('Profile').click();
  await expect(card).toBeHidden();
  await page.goBack();
  await expect(card).toBeInViewport();
});

test('in a wide window the side rail stays beside every screen', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('relate', { author: org.admin });
  const page = await open(org.admin, `/app/ideas/${idea.id}`, {
    viewport: { width: 1280, height: 800 },
  });
  const rail = (name: string) => page.getByRole('navigation').getByLabel(name);
  await expect(rail('Feed')).toHaveAttribute('aria-current', 'page');

  await rail('Admin').click();
  await expect(rail('Admin')).toHaveAttribute('aria-current', 'page');
  await page.getByRole('button', { name: /^Teams/ }).click();
  await expect(page).toHaveURL(/\/app\/admin\/teams$/);
  await rail('Admin').click();
  await expect(page).toHaveURL(/\/app\/admin$/);

  await rail('Score & rewards').click();
  await expect(page).toHaveURL(/\/app\/score$/);
  await page.reload();
  await expect(rail('Score & rewards')).toHaveAttribute('aria-current', 'page');
  await rail('Feed').click();
  await page.getByTestId('feed-card').click();
  await rail('Feed').click();
  await expect(page).toHaveURL(/\/app\/feed$/);
  await rail('Profile').click();
  await expect(page).toHaveURL(/\/app\/profile$/);
  await page.goBack();
  await expect(page.getByTestId('feed-card')).toBeVisible();
  await expect(rail('Feed')).toHaveAttribute('aria-current', 'page');
});
