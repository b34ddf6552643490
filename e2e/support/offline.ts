import { expect, type Page } from '@playwright/test';
import type { Account } from './organization.ts';

export const offlineBanner = (page: Page) =>
  page.getByText('Offline', { exact: true }).filter({ visible: true });

export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  await expect(offlineBanner(page)).toHaveCount(offline ? 1 : 0);
}

export const commentsPath = ({ id }: { id: string }) =>
  `/app/ideas/${id}?focus=comments`;

export async function writeComment(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Write a comment' });
  await field.fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(field).toHaveValue('');
}

export async function writeDraft(page: Page, title: string) {
  await page.getByRole('button', { name: 'New idea' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Problem').fill('It costs us minutes on every shift.');
}

/** The server's comments on an idea, each as "Author: text". */
export async function thread({ id }: { id: string }, reader: Account) {
  const { items } = await reader.api.get(`/ideas/${id}/comments`);
  return items.map(({ author, text }: any) => `${author.displayName}: ${text}`);
}

/** Waits until the browser has stored this text. */
export function untilStored(page: Page, text: string) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(text);
}
