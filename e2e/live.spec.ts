import { expect, ideaAt, test } from './support/index.ts';
import { commentsPath, setOffline, writeComment } from './support/offline.ts';
import { addReward, earnPoints } from './support/rewards.ts';

test("a comment, a vote and an advance arrive in a colleague's browser", async ({
  org,
  open,
}) => {
  const [ana, ben, caro] = [
    await org.add('Ana'),
    await org.add('Ben'),
    await org.add('Caro'),
  ];
  const idea = await ideaAt('verify', { author: ana, verifiers: [caro] });
  const author = await open(ana, commentsPath(idea));
  const peer = await open(ben, commentsPath(idea));
  await expect(author.getByText('No comments yet')).toBeVisible();

  await writeComment(peer, 'I timed it myself');
  await expect(author.getByText('I timed it myself')).toBeVisible();

  for (const page of [author, peer])
    await page.getByRole('tab', { name: 'Steps' }).click();
  await expect(author.getByText(/1 of 2/).first()).toBeVisible();
  await peer.getByRole('button', { name: 'Confirm', exact: true }).click();
  await peer.getByRole('button', { name: 'I saw it' }).click();
  await expect(author.getByText(/2 of 2/).first()).toBeVisible();

  await author.getByRole('button', { name: /^Advance/ }).click();
  await expect(
    peer.getByRole('img', { name: 'Step 4 of 5: Expand' }),
  ).toBeVisible();
  await peer.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(peer.getByTestId('feed-card')).toContainText('Expand');
});

test('the Feed follows live, a notice opens its place, and a reconnect catches up', async ({
  org,
  open,
}) => {
  const [ana, ben] = [await org.add('Ana'), await org.add('Ben')];
  const page = await open(ana);
  await expect(page.getByText('No ideas yet')).toBeVisible();
  const cards = page.getByTestId('feed-card');

  await setOffline(page, true);
  await ideaAt('relate', {
    author: ben,
    fields: { title: 'While you were away' },
  });
  await setOffline(page, false);
  await expect(cards).toContainText(['While you were away']);

  const idea = await ideaAt('relate', { author: ben });
  await expect(cards).toHaveCount(2);
  await ben.api.post(`/ideas/${idea.id}/comments`, {
    text: '@Ana can you look?',
    mentionIds: [ana.id],
  });
  await page.getByRole('status').getByRole('button', { name: 'Open' }).click();
  await expect(page.getByText('can you look?')).toBeVisible();
});

test('the notice of an order opens it, for an admin and then for its buyer', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana');
  await earnPoints(org.admin, ana, 60);
  const reward = await addReward(org.admin);
  const { id } = await ana.api.post('/redemptions', { rewardId: reward.id });

  const admin = await open(org.admin, '/app/inbox');
  await admin.getByText('Ana ordered a reward').click();
  await expect(admin).toHaveURL(new RegExp(`/orders/${id}/settle$`));
  const buyer = await open(ana, `/app/orders/${id}`);
  await expect(buyer.getByText('Pending')).toBeVisible();

  await admin.getByRole('button', { name: /fulfil/i }).click();
  const sheet = admin.getByRole('dialog');
  await sheet.getByRole('textbox').fill('CODE-4711');
  await sheet.getByRole('button', { name: /fulfil/i }).click();
  await expect(buyer.getByText('CODE-4711')).toBeVisible();
  await admin.getByRole('button', { name: 'All orders' }).click();
  await expect(admin).toHaveURL(/admin\/redemptions$/);
});
