import { button, expectStep, field, ideaPath } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, test } from './support/index.ts';
import { mediaOn } from './support/media.ts';
import { samplePhoto } from './support/samplePhoto.ts';

test('an admin tidies, restores and hands on an idea whose people have all left', async ({
  org,
  open,
}) => {
  const { admin } = org;
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const idea = await ideaAt('experiment', {
    author: ana,
    collaborators: [ben],
  });
  await ana.api.post(
    `/ideas/${idea.id}/media`,
    mediaForm(await samplePhoto(), { step: 'relate' }),
  );
  await ana.api.post(`/ideas/${idea.id}/archive`, {});
  for (const { id } of [ana, ben]) {
    await admin.api.patch(`/admin/people/${id}`, { active: false });
  }

  const page = await open(admin, ideaPath(idea));
  const sheet = page.getByRole('dialog', { name: /^Remove|^Share/ });
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Remove').click();
  await field(sheet, 'Reason').fill('It shows a customer’s drawing.');
  await button(sheet, 'Remove').click();
  await mediaOn(admin, idea.id, 0);

  await button(page, 'Restore').click();
  await expect(page.getByText('Archived by')).toBeHidden();
  await expectStep(page, 'Experiment');

  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(button(page, /^Remove /)).toHaveCount(1);
  await button(page, 'Remove Ben Okafor').click();
  await button(sheet, 'Remove').click();
  await expect(sheet).toBeHidden();
  await button(page, 'Invite').click();
  await button(page, /^Caro Lind/).click();
  await button(page, 'Add to idea').click();
  await expect(sheet).toBeHidden();
  expect((await admin.api.get(`/ideas/${idea.id}`)).collaboratorIds).toEqual([
    caro.id,
  ]);
});
