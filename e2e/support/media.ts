import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './cycle.ts';
import type { Account } from './organization.ts';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const CAMERA = { permissions: ['camera', 'microphone'] };
/** Chromium denies whatever is left out of a list of granted permissions. */
export const NO_CAMERA = { permissions: ['geolocation'] };

export async function plainPhoto(
  background = 'white',
  name = 'bench.jpg',
): Promise<TestFile> {
  const create = { width: 800, height: 600, channels: 3, background } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Opens the sheet of the first step on the page, and takes one of its sources. */
export async function chooseSource(page: Page, source: string | RegExp) {
  await button(page, /^Add photo or video/)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
}

export async function pickFiles(page: Page, ...files: TestFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await chooseSource(page, 'Choose from library');
  await (await chooser).setFiles(files);
}

export async function attachFiles(page: Page, ...files: TestFile[]) {
  await pickFiles(page, ...files);
  await button(page, /^Use /).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Waits until the server has this many items on the idea. */
export async function mediaOn({ api }: Account, ideaId: string, count: number) {
  const read = async () => (await api.get(`/ideas/${ideaId}`)).media;
  await expect.poll(read, { timeout: 60_000 }).toHaveLength(count);
  return read();
}

export async function download(page: Page, path: string): Promise<Buffer> {
  return (await page.request.get(new URL(path, page.url()).href)).body();
}

/** How many files the browser keeps for the queue. */
export function keptFileCount(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('frontline-uploads');
        opening.onsuccess = () => {
          const files = opening.result
            .transaction('files')
            .objectStore('files');
          const counting = files.count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}
