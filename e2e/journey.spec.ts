import { DAY_MS } from '@frontline/core';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { callForChecks } from '../server/src/features/peerReview/callForChecks.ts';
import { test } from './support/clockedSite.ts';
import {
  advanceTo,
  balances,
  button,
  expectStep,
  field,
  rate,
} from './support/cycle.ts';
import { expect } from './support/index.ts';
import {
  attachFiles,
  CAMERA,
  download,
  mediaOn,
  plainPhoto,
} from './support/media.ts';

/** Each photo is one colour, so that the test knows which of them a screen shows. */
const PHOTOS = { problem: 'red', rejected: 'lime', fix: 'blue', team: 'white' };
type Photo = keyof typeof PHOTOS;

async function photoIn(frame: Locator): Promise<Photo> {
  const source = await frame.locator('img[src^="http"]').getAttribute('src');
  const picture = await download(frame.page(), source!);
  const [red, green, blue] = (await sharp(picture).stats()).channels.map(
    ({ mean }) => mean > 127,
  );
  if (red) return green ? 'team' : 'problem';
  return blue ? 'fix' : 'rejected';
}

function expectPair(page: Page, before: Photo, after: Photo) {
  const shown = (side: string) =>
    photoIn(page.getByTestId(`pair-${side}`).filter({ visible: true }).first());
  // Not `poll`: a cached idea's expired link throws, until the fresh idea replaces it.
  return expect(async () =>
    expect([await shown('before'), await shown('after')]).toEqual([
      before,
      after,
    ]),
  ).toPass({ timeout: 15_000 });
}

async function logReading(page: Page, phase: string, value: string) {
  await button(page, /^Measure/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: 'Number' }).click();
  await sheet.getByRole('radio', { name: phase }).click();
  await field(sheet, 'Reading').fill(value);
  await field(sheet, 'Unit').fill('min');
  await button(sheet, `Save as ${phase}`).click();
  await button(sheet, 'Close').click();
}

async function say(page: Page, label: string, text: string, action: string) {
  const sheet = page.getByRole('dialog');
  await field(sheet, label).fill(text);
  await button(sheet, action).click();
  await expect(sheet).toBeHidden();
}

test('one idea is measured, questioned, rejected, confirmed, doubted, copied and checked a month on', async ({
  org,
  open,
  server,
}) => {
  test.slow();
  const returns = await org.admin.api.post('/admin/teams', { name: 'Returns' });
  const ana = await org.add('Ana Ruiz');
  const ben = await org.add('Ben Okafor');
  const caro = await org.add('Caro Lind');
  const dev = await org.add('Dev Rao');
  const eli = await org.add('Eli Novak', { teamIds: [returns.id] });
  const mia = await org.add('Mia Berg', { role: 'manager' });
  const expectBalances = async (...expected: number[]) =>
    expect(await balances(ana, ben, caro, dev, eli, mia)).toEqual(expected);

  const anas = await open(ana, '/app/new');
  await field(anas, 'Title').fill('Shadow board at station 4');
  await field(anas, 'Problem').fill('We hunt for wrenches at each changeover.');
  await attachFiles(anas, await plainPhoto(PHOTOS.problem));
  await button(anas, 'Submit').click();
  await expectStep(anas, 'Relate');
  const path = new URL(anas.url()).pathname;
  const id = path.split('/').at(-1)!;
  await mediaOn(ana, id, 1);
  await ana.api.post(`/ideas/${id}/collaborators`, { userId: ben.id });
  await anas.reload();
  const bens = await open(ben, path);

  async function addPhoto(photo: Photo) {
    await attachFiles(anas, await plainPhoto(PHOTOS[photo]));
    await mediaOn(ana, id, Object.keys(PHOTOS).indexOf(photo) + 1);
  }

  await test.step('two people measure, and the result is their means', async () => {
    await logReading(anas, 'Before', '18');
    await logReading(bens, 'Before', '20');
    await advanceTo(anas, 'Experiment');
    await expectBalances(5, 5, 0, 0, 0, 0);
    await logReading(bens, 'After', '17');
    await field(anas, 'Trial').fill('Hung the wrenches on nails for a day.');
    await button(anas, 'Yesterday').click();
    await advanceTo(anas, 'Verify');
    await button(anas, 'Use these numbers').click();
    await addPhoto('rejected');
    await field(anas, 'What you measured').fill('Changeover');
    await button(anas, 'Send to peers').click();
    await expectBalances(10, 10, 0, 0, 0, 0);
  });

  const caros = await open(caro, '/app/verify', CAMERA);
  const card = caros.getByTestId('verifier-card');

  await test.step('a verifier asks, hears the answer, and rejects', async () => {
    await expect(card).toContainText(/19 to 17 min.*3 readings.*2 people/);
    await expectPair(caros, 'problem', 'rejected');
    await button(caros, 'Ask a question').click();
    await say(caros, 'Your question', 'On nights too?', 'Send');
    await button(bens, 'Answer Caro Lind').click();
    await say(bens, 'Your answer', 'Only on days.', 'Send');
    await expect(caros.getByTestId('questions')).toContainText('Only on days.');
    await expectBalances(10, 10, 0, 0, 0, 0);

    await button(caros, 'Reject').click();
    await say(caros, 'Comment', 'Try it on nights.', 'Yes, reject');
    await expectStep(anas, 'Experiment');
    await expectBalances(10, 10, 5, 0, 0, 0);
  });

  await test.step('the second attempt has its own photo and readings, and pays no step again', async () => {
    await field(anas, 'Trial').fill('Hung a shadow board, on every shift.');
    await addPhoto('fix');
    await logReading(bens, 'After', '12');
    await advanceTo(anas, 'Verify');
    await expect(anas.getByText('19 min before and 12 min')).toBeVisible();
    await button(anas, 'Use these numbers').click();
    await field(anas, 'What you measured').fill('Changeover');
    expect((await caro.api.get('/your-turn')).votesOwed).toBe(0);
    await button(anas, 'Send to peers').click();
    await expect(card).toContainText('19 to 12 min');
    await expectPair(caros, 'problem', 'fix');
    await expectBalances(10, 10, 5, 0, 0, 0);
  });

  const devs = await open(dev, path);

  await test.step('two peers confirm, and say how they know', async () => {
    await button(caros, 'Confirm').click();
    await button(caros, 'I saw it').click();
    await button(devs, 'Confirm').click();
    await button(devs, 'I tried it').click();
    await expect(anas.getByText('Saw it work, ')).toBeVisible();
    await expect(anas.getByText('Tried it, ')).toBeVisible();
    await expectBalances(10, 10, 10, 5, 0, 0);
  });

  await test.step('a concern holds up no step, and a later photo does not become the After', async () => {
    await button(devs, 'Raise a safety concern').click();
    const concern = 'The board hides the stop button.';
    await say(devs, 'What could go wrong?', concern, 'Raise concern');
    await expect(anas.getByTestId('concerns')).toContainText(concern);
    await advanceTo(anas, 'Expand');
    await expectBalances(15, 15, 10, 5, 0, 0);
    await advanceTo(anas, 'Review');
    await expectBalances(20, 20, 10, 5, 0, 0);
    await addPhoto('team');
    await field(anas, 'Lessons learned').fill('A day proves little.');
    await rate(anas, 'Effect on morale', 4);
    await rate(anas, 'Effect on customers', 3);
    await field(anas, 'Savings a year').fill('4200');
    await advanceTo(anas, 'Done');
    await expectPair(anas, 'problem', 'fix');
    await expectBalances(40, 40, 10, 5, 0, 0);
  });

  const mias = await open(mia, '/app/inbox');

  await test.step('it is copied only once a manager has closed the concern', async () => {
    const elis = await open(eli, path);
    await expect(elis.getByTestId('concerns')).toBeInViewport();
    await expect(button(elis, 'Try this in my team')).toHaveCount(0);
    await button(mias, /Dev Rao.* raised a safety concern/).click();
    await button(mias, /^Close with a note/).click();
    await say(mias, 'Why is it safe now?', 'Moved it left.', 'Close concern');

    await button(elis, 'Try this in my team').click();
    await expect(field(elis, 'Proposed change')).toHaveValue(/every shift/);
    await expectPair(elis, 'problem', 'fix');
    await button(elis, 'Submit').click();
    await advanceTo(elis, 'Experiment');
    await expectBalances(40, 40, 10, 5, 10, 0);
  });

  await test.step('a month on a peer finds that it held, over the ghost of the After', async () => {
    server.skipAhead(30 * DAY_MS);
    await callForChecks(server.services);
    expect((await ana.api.get('/your-turn')).checksOwed).toEqual([]);
    await caros.goto('/app/');
    await button(caros, /^Does it still work/).click();
    await expectPair(caros, 'problem', 'fix');
    await button(caros, 'It held').click();
    await button(caros, 'Add a photo of it today').click();
    await button(caros, /^Take a photo/).click();
    expect(await photoIn(caros.getByTestId('ghost'))).toBe('fix');
    await button(caros, 'Take photo').click();
    await button(caros, 'Use photo').click();
    await say(caros, 'What did you see?', 'Every wrench is up.', 'Send');

    await anas.reload();
    await expect(anas.getByTestId('hold')).toContainText('Found that it held');
    await expect(button(anas.getByTestId('hold'), /^Photo 1/)).toBeVisible();
    await expectPair(anas, 'problem', 'fix');
    await mias.goto('/app/impact');
    await mias.getByRole('tab', { name: '90 days' }).click();
    await expect(mias.getByTestId('held-savings')).toContainText(
      'Savings that held$4,200',
    );
    await expectBalances(40, 40, 10, 5, 10, 0);
  });
});
