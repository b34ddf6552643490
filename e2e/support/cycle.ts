import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './organization.ts';

export const ideaPath = ({ id }: { id: string }) => `/app/ideas/${id}`;

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page | Locator, label: string) =>
  page.getByLabel(label, { exact: true });

export function expectStep(page: Page, step: string) {
  const name = step === 'Done' ? 'All five steps are done' : `of 5: ${step}`;
  return expect(page.getByRole('img', { name })).toBeVisible();
}

export async function advanceTo(page: Page, step: string) {
  await button(page, `Advance to ${step}`).click();
  await expectStep(page, step);
}

export async function confirm(page: Page) {
  await button(page, 'Confirm').click();
  await button(page, 'I saw it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function rate(page: Page, effect: string, value: number) {
  await page
    .getByRole('radiogroup', { name: effect })
    .getByRole('radio', { name: `${value} of 5` })
    .click();
}

export function balances(...people: Account[]): Promise<number[]> {
  return Promise.all(
    people.map(async ({ api }) => (await api.get('/points')).balance),
  );
}

/** Edits an idea through the API, as a colleague on another phone would. */
export async function edit(
  { api }: Account,
  { id }: { id: string },
  fields: object,
) {
  const { updatedAt } = await api.get(`/ideas/${id}`);
  return api.patch(`/ideas/${id}`, { expectedUpdatedAt: updatedAt, ...fields });
}
