import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe.ts';
import { button, edit, field, ideaPath } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { CAMERA, NO_CAMERA } from './support/media.ts';
import { setOffline, writeComment, writeDraft } from './support/offline.ts';
import { addReward, earnPoints } from './support/rewards.ts';
import { samplePhoto } from './support/samplePhoto.ts';

/** Presses each button in turn, and runs axe on what it opens. */
async function checkAfter(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await button(page, name).last().click();
    await expectAccessible(page);
  }
}

async function checkSheet(
  page: Page,
  path: string,
  ...names: (string | RegExp)[]
) {
  await page.goto(path);
  await checkAfter(page, ...names);
  await expect(page.getByRole('dialog').last()).toBeVisible();
}

test.beforeEach(() => test.slow());

test('axe finds nothing in the sheets of the cycle', async ({ org, open }) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const idea = await ideaAt('experiment', {
    author: ana,
    collaborators: [ben],
  });
  await ideaAt('verify', { author: ben });
  const page = await open(ana);

  await checkSheet(page, '/app/verify', 'Confirm');
  await checkSheet(page, '/app/verify', 'Reject');
  await checkSheet(page, '/app/new', /^Team:/);
  await page.goto('/app/');
  await writeDraft(page, 'Shadow board');
  await checkAfter(page, 'Discard draft');
  await checkSheet(page, ideaPath(idea), 'Archive this idea');

  await page.goto(ideaPath(idea));
  await button(page, 'Edit Relate').click();
  await field(page, 'Problem').fill('My words.');
  await checkAfter(page, 'Discard changes', 'Cancel');
  await edit(ben, idea, { relateText: 'His words.' });
  await checkAfter(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Two versions');
});

test('axe finds nothing in the sheets for people, tasks and comments', async ({
  org,
  open,
}) => {
  const { admin } = org;
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const idea = await ideaAt('relate', { author: admin, collaborators: [ben] });
  const api = `/ideas/${idea.id}`;
  await caro.api.post(`${api}/join-requests`);
  await ben.api.post(`${api}/tasks`, { text: 'Buy hooks' });
  await ben.api.post(`${api}/comments`, { text: 'I have a board.' });
  await admin.api.post(`${api}/comments`, { text: 'Bring it.' });
  const team = `${ideaPath(idea)}?focus=people`;
  const comments = `${ideaPath(idea)}?focus=comments`;
  const page = await open(admin);

  await checkSheet(page, team, 'Invite', /^Caro Lind/);
  await checkSheet(page, team, 'Remove Ben Okafor');
  await checkSheet(page, team, 'Add task');
  await checkSheet(page, team, /^Edit task/, 'Delete task');
  await checkSheet(page, comments, /comment by Olga/, 'Delete');
  await checkSheet(page, comments, /comment by Ben/, 'Remove');

  await page.goto(comments);
  await checkAfter(page, 'Mention someone');
  await button(page, 'Back').click();
  await page.getByRole('navigation').getByLabel('Profile').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.getByRole('navigation').getByLabel('Feed').click();
  await page.getByTestId('feed-card').click();
  await page.getByRole('tab', { name: /^Comments/ }).click();
  await setOffline(page, true);
  await writeComment(page, 'Not sent yet.');
  await button(page, 'Back').click();
  await page.getByRole('navigation').getByLabel('Profile').click();
  await checkAfter(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('unsent work');
});

test('axe finds nothing in the camera, the markup and the viewer', async ({
  org,
  open,
}) => {
  const idea = await ideaAt('relate', { author: org.admin });
  await org.admin.api.post(
    `/ideas/${idea.id}/media`,
    mediaForm(await samplePhoto(), { step: 'relate' }),
  );
  const path = ideaPath(idea);
  const add = /^Add photo or video/;
  const page = await open(org.admin, path, CAMERA);

  await checkSheet(page, path, add, /^Take a photo/, 'Take photo', 'Mark up');
  await checkSheet(
    page,
    path,
    add,
    /^Record a video/,
    'Start recording',
    'Stop recording',
  );
  await checkSheet(page, path, 'Photo 1 of 1', 'Edit caption');
  await checkSheet(page, path, 'Photo 1 of 1', 'Remove');

  const withoutCamera = await open(org.admin, path, NO_CAMERA);
  await checkAfter(withoutCamera, add, /^Take a photo/);
  await expect(button(withoutCamera, 'Open Settings')).toBeVisible();
  await checkAfter(withoutCamera, 'Open Settings');
});

test('axe finds nothing in the sheets of Score, Admin and Profile', async ({
  org,
  open,
}) => {
  const { admin } = org;
  const ben = await org.add('Ben Okafor');
  await earnPoints(admin, admin, 100);
  await admin.api.post('/redemptions', {
    rewardId: (await addReward(admin)).id,
  });
  const page = await open(admin, '/app/score');

  for (const name of ['History', 'My orders']) {
    await page.getByRole('tab', { name }).click();
    await expectAccessible(page);
  }
  await checkSheet(page, '/app/score', /^Redeem/);
  await checkSheet(page, '/app/admin/redemptions', 'Mark fulfilled');
  await checkSheet(page, '/app/admin/redemptions', 'Refuse');
  await checkSheet(page, '/app/admin/rewards', 'New reward');
  await checkSheet(
    page,
    '/app/admin/teams',
    /^General/,
    'Add people',
    'Done',
    'Rename',
  );
  await checkSheet(page, `/app/admin/people/${ben.id}`, 'Deactivate');
  for (const name of [
    'Add photo',
    'Change name',
    /^Notification/,
    /^Passkeys/,
  ]) {
    await checkSheet(page, '/app/profile', name);
  }

  await page.goto('/app/admin/invite');
  await field(page, 'E-mail addresses').fill(`new@${org.domain}\nbroken@`);
  await checkAfter(page, 'Send invitations');
  await expect(button(page, 'Correct')).toBeVisible();
});
