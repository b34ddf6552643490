import { DAY_MS } from '@frontline/core';
import { test } from './support/clockedSite.ts';
import { button, expectStep, field, ideaPath } from './support/cycle.ts';
import { expect, ideaAt } from './support/index.ts';

test('a slip stands on the story, and starts a linked idea only once that is submitted', async ({
  org,
  open,
  server,
}) => {
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const verifiers = [ben, await org.add('Caro Lind')];
  const idea = await ideaAt('done', { author: ana, verifiers });
  const comment = 'Half of the wrenches are gone.';
  server.skipAhead(30 * DAY_MS);
  await ben.api.post(`/ideas/${idea.id}/checks`, {
    outcome: 'slipped',
    comment,
  });
  const mine = async () => (await ana.api.get('/ideas?filter=mine')).items;

  const page = await open(ana, `${ideaPath(idea)}/story`);
  await expect(page.getByTestId('story').locator('aside')).toContainText(
    new RegExp(`Ben Okafor found .* slipped${comment}`),
  );

  await page.goto(ideaPath(idea));
  await button(page, 'Start a follow-up idea').click();
  await expect(field(page, 'Problem')).toHaveValue(comment);
  await page.goBack();
  await button(page, 'Start a follow-up idea').click();
  await button(page, 'Submit').click();
  await expectStep(page, 'Relate');

  const [followUp, ...others] = await mine();
  expect(others).toMatchObject([{ id: idea.id }]);
  expect(await ana.api.get(`/ideas/${followUp.id}`)).toMatchObject({
    relateText: comment,
    follows: { id: idea.id },
  });
});
