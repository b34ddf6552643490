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
