import { hrSheet } from '../server/test/hrSheet.ts';
import { expect, test } from './support/index.ts';

test('An admin loads a 600-row HR sheet, and corrects one of its people', async ({
  org,
  open,
}) => {
  const page = await open(org.admin, '/app/admin/people');
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const text = (words: string) =>
    page.getByText(words).filter({ visible: true });

  await button('Load a roster').click();
  const chooser = page.waitForEvent('filechooser');
  await button('Choose a file').click();
  const { csv: buffer } = hrSheet(org.domain);
  await (
    await chooser
  ).setFiles({ name: 'hr.csv', mimeType: 'text/csv', buffer });

  await expect(button('Manager Email: Not used')).toBeVisible();
  await button('Language: Language').click();
  await page.getByRole('radio', { name: 'Not used' }).click();
  await expect(button('Language: Not used')).toBeVisible();
  await button('Next').click();
  await expect(page.getByRole('radio', { name: 'New: 600' })).toBeVisible();
  await button(/^Load$/).click();

  await expect(text('450 people have no address')).toBeVisible();
  await expect(text('150 people from a roster have not been')).toBeVisible();
  await button('Done').click();

  await page.getByLabel('Search by name, number or e-mail').fill('00002');
  await button(/José Muñoz/).click();
  await button(/^Name/).click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Pepe Muñoz');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(button(/^Name.*Pepe Muñoz/)).toBeVisible();

  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(/^Back/).click();
  await expect(text('Discard your changes?')).toBeVisible();
  await button('Discard').click();
  await expect(button(/Pepe Muñoz.*Member/)).toBeVisible();
});

test('An admin pastes rows, invites, deactivates someone who is missing, and makes a card', async ({
  org,
  open,
}) => {
  const leaver = await org.add('Lee Vance');
  const page = await open(org.admin, '/app/admin/people');
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const confirm = (name: string) =>
    page.getByRole('dialog').getByRole('button', { name }).click();
  const text = (words: string) =>
    page.getByText(words).filter({ visible: true });
  const ana = `ana@${org.domain}`;

  await button('Load a roster').click();
  await page
    .getByLabel('Or paste rows')
    .fill(
      `Badge\tName\tEmail\tStatus\n007\tAna Lima\t${ana}\tActive\n008\tBo Park\t\tActive\n009\tLee Vance\t${leaver.email}\tTerminated`,
    );
  await button('Read the pasted rows').click();
  await button('Next').click();
  await expect(text('Their status is "Terminated"')).toBeVisible();
  await button(/^Load$/).click();

  await button('Send invitations').click();
  await confirm('Send invitations');
  await expect(text('has not been invited')).toBeHidden();

  await page.getByRole('checkbox', { name: /Lee Vance/ }).click();
  await button('Deactivate the chosen').click();
  await confirm('Deactivate');
  await expect(page.getByRole('checkbox', { name: /Lee Vance/ })).toBeHidden();
  await button('Done').click();
  await expect(button(/Lee Vance.*Deactivated/)).toBeVisible();

  await button(/Bo Park/).click();
  await button(/^Make a sign-in card$/).click();
  await button('Make 1 card').click();
  await expect(button(/^Print$/)).toBeVisible();
});
