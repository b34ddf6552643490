import { DAY_MS } from '@frontline/core';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { test } from './support/clockedSite.ts';
import { button, edit, ideaPath } from './support/cycle.ts';
import { expect, ideaAt, mediaForm, type Account } from './support/index.ts';
import { samplePhoto } from './support/samplePhoto.ts';

let author: Account;
let verifiers: Account[];
test.beforeEach(async ({ org }) => {
  author = await org.add('Ana Ruiz');
  verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
});

async function expectOnePage(page: Page) {
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({
      format,
      path: test.info().outputPath(`${format}.pdf`),
    });
    expect(
      pdf.toString('latin1').match(/\/Type \/Page\b/g),
      format,
    ).toHaveLength(1);
  }
  const cutOff = await page
    .getByTestId('story')
    .locator('.body')
    .evaluate((body) => body.scrollHeight - body.clientHeight);
  expect(cutOff).toBeLessThanOrEqual(1);
}

test('a story without photos is one page, with a QR code that scans to the idea', async ({
  open,
  site,
}) => {
  const idea = await ideaAt('done', { author, verifiers });
  const page = await open(author, ideaPath(idea), { deviceScaleFactor: 2 });
  await button(page, 'Print the story').click();

  const story = page.getByTestId('story').locator('article');
  await expect(story).toContainText(
    /right wrench.*station 4.*18 to 11 minutes.*\$1,000.*Ana Ruiz.*Result verified by/s,
  );
  await expectOnePage(page);

  // As it is printed, with what stands around it.
  await page.setViewportSize({ width: 800, height: 1200 });
  await page.emulateMedia({ media: 'print' });
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
    site.url + ideaPath(idea),
  );
  await page.emulateMedia({ media: null });

  await page.evaluate(
    () => (window.print = () => (document.title = 'Printed')),
  );
  await page.evaluate(() => (document.title = ''));
  await button(page, 'Print or save as PDF').click();
  await expect(page).toHaveTitle('Printed');
});

test('a story with the longest texts, a chart, photos, a concern and a slip is still one page', async ({
  open,
  server,
}) => {
  const long =
    'We walked to the far rack, and back again, for every single box. '.repeat(
      150,
    );
  const idea = await ideaAt('verify', {
    author,
    fields: {
      title: 'Wide words '.repeat(11).toUpperCase(),
      relateText: long,
      experimentText: 'A line\n'.repeat(400),
      verifyResult: 'W'.repeat(9000),
    },
  });
  await edit(author, idea, {
    measurement: {
      what: long.slice(0, 120),
      before: 1e12,
      after: 4.5,
      unit: 'u'.repeat(30),
    },
  });
  const path = `/ideas/${idea.id}`;
  for (const step of ['relate', 'verify'])
    await author.api.post(
      `${path}/media`,
      mediaForm(await samplePhoto(), { step }),
    );
  for (const [phase, value] of Object.entries({ before: 1e12, after: 4.5 }))
    await author.api.post(`${path}/readings`, { phase, value });
  for (const { api } of verifiers)
    await api.post(`${path}/votes`, { vote: 'confirm', basis: 'tried' });
  for (const fields of [
    {},
    {},
    {
      reviewText: long,
      moraleImpact: 5,
      customerImpact: 5,
      savingsEstimate: 99_999_999_999.99,
    },
  ]) {
    const { updatedAt } = await author.api.get(path);
    await author.api.post(`${path}/advance`, {
      expectedUpdatedAt: updatedAt,
      ...fields,
    });
  }

  await author.api.post(`${path}/concerns`, { text: long.slice(0, 1000) });
  await author.api.post(
    `${path}/media`,
    mediaForm(await samplePhoto(320), { step: 'review' }),
  );

  server.skipAhead(30 * DAY_MS);
  await verifiers[0]!.api.post(`${path}/checks`, {
    outcome: 'slipped',
    comment: long.slice(0, 1000),
  });

  const page = await open(author, `${ideaPath(idea)}/story`);
  await expect(page.getByTestId('story').locator('article')).toContainText(
    /^\s*Do not copy.*had slipped.*2 readings.*Ben Okafor \(tried it\)/s,
  );
  for (const name of ['Before', 'After']) {
    await expect(
      page.getByTestId('story').getByRole('img', { name }),
    ).toHaveJSProperty('naturalWidth', 640);
  }
  await expectOnePage(page);
});

test('markup in an idea stays text, on its page and in its story', async ({
  open,
}) => {
  const typed = '"><img src=x alt=planted><b>{{count}} $t(common.back)</b>';
  const texts = [
    'title',
    'relateText',
    'experimentText',
    'verifyResult',
    'reviewText',
  ];
  await author.api.patch('/me', { displayName: typed });
  const idea = await ideaAt('done', {
    author,
    verifiers,
    fields: Object.fromEntries(texts.map((name) => [name, typed])),
  });
  const page = await open(author, ideaPath(idea));
  for (const step of ['relate', 'experiment', 'verify', 'review']) {
    await expect(page.getByTestId(`step-${step}`)).toContainText(typed);
  }
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText(`${typed} submitted the idea`)).toBeVisible();

  await page.goto(`${ideaPath(idea)}/story`);
  await expect(
    page.getByTestId('story').getByText(typed, { exact: true }),
  ).toHaveCount(texts.length + 1);
  await expect(page.getByAltText('planted')).toHaveCount(0);
});
