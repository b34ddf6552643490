import { expect, type Page } from '@playwright/test';

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function choosePin(page: Page, pin: string) {
  await page.getByLabel('Choose a PIN of six digits').fill(pin);
  await page.getByLabel('Enter the same PIN again').fill(pin);
}

/** As a badge scanner does, into whatever has the focus. */
export async function scanBadge(tablet: Page, number: string, pin: string) {
  await expect(tablet.getByLabel('Employee number or e-mail')).toBeFocused();
  await tablet.keyboard.type(`${number}\n`);
  await expect(tablet.getByLabel('PIN', { exact: true })).toBeFocused();
  await tablet.keyboard.type(pin);
}

/** Makes the browser of this admin's page a shared device. */
export async function enrol(tablet: Page, name: string) {
  await tablet.goto('/app/admin/devices');
  await press(tablet, 'Enrol this device');
  await tablet.getByLabel('Name', { exact: true }).fill(name);
  await press(tablet, 'Enrol');
  await expect(tablet.getByText('Who is next?')).toBeVisible();
}
