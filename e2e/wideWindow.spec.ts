import { expectAccessible } from './support/axe.ts';
import { button } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

test('a wide window opens ideas beside the Feed, which keeps its place, and beside the inbox', async ({
  org,
  open,
}) => {
  const [ana, bo] = [await org.add('Ana'), await org.add('Bo')];
  const ideas = [];
  for (let count = 0; count < 8; count++)
    ideas.push(
      await ideaAt('relate', {
        author: bo,
        fields: { title: `Problem ${count}` },
      }),
    );
  await bo.api.post(`/ideas/${ideas[5].id}/collaborators`, { userId: ana.id });
  const page = await open(ana, '/app/', {
    viewport: { width: 1280, height: 700 },
  });
  const list = page.getByRole('complementary');
  const opened = (title: string) =>
    page.getByRole('main').getByRole('heading', { name: title });

  const card = list.getByTestId('feed-card').filter({ hasText: 'Problem 3' });
  await card.getByText('Problem 3').click();
  await expect(opened('Problem 3')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(ideas[3].id));
  await expectAccessible(page);
  await card.getByText('Me too').click();
  await expect
    .poll(async () => (await bo.api.get(`/ideas/${ideas[3].id}`)).supportCount)
    .toBe(1);

  await list.getByText('Problem 2').click();
  await expect(opened('Problem 2')).toBeVisible();
  await button(page, 'Back').click();
  await expect(opened('Choose an idea')).toBeVisible();
  await expect(list.getByText('Problem 2')).toBeInViewport();
  await expectAccessible(page);

  await button(list, /^Inbox/).click();
  await list.getByText('Problem 5').click();
  await expect(opened('Problem 5')).toBeVisible();
  await expect(list.getByText(/Bo.? added you/)).toBeVisible();
  await expectAccessible(page);
});
