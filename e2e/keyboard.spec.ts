import type { Locator, Page } from '@playwright/test';
import { balances, button, expectStep, field } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

/** Enough to go round any screen twice. */
const MOST_TAB_PRESSES = 100;

/** A control has the browser's ring; a text field has one on the box around it. */
function showsFocus(element: Element) {
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  return (
    (outlineStyle !== 'none' && outlineWidth !== '0px') ||
    getComputedStyle(element.parentElement!).boxShadow !== 'none'
  );
}

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < MOST_TAB_PRESSES; presses++) {
    await control.page().keyboard.press('Tab');
    if (await control.evaluate((element) => element.matches(':focus'))) break;
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect.poll(() => control.evaluate(showsFocus)).toBe(true);
}

async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function write(page: Page, label: string, text: string) {
  await tabTo(field(page, label));
  await page.keyboard.type(text);
}

async function advanceTo(page: Page, step: string) {
  await press(button(page, `Advance to ${step}`));
  await expectStep(page, step);
}

test('an idea goes from the Feed to done by keyboard alone, with the focus in sight', async ({
  org,
  open,
}) => {
  test.slow();
  const ana = await org.add('Ana Ruiz');
  const peers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  const page = await open(ana);
  const mine = page.getByRole('tab', { name: 'Mine' });
  await press(mine, 'Space');
  await expect(mine).toHaveAttribute('aria-selected', 'true');

  await expect(page.getByText('No ideas yet')).toBeVisible();
  await press(button(page, 'New idea'));
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Label the racks\n');
  await expect(field(page, 'Problem')).toBeFocused();
  await page.keyboard.type('Nobody finds the spare belts.');
  await press(button(page, 'Submit'));
  await advanceTo(page, 'Experiment');

  await write(page, 'Trial', 'Labelled rack 1.');
  await press(button(page, 'Yesterday'));
  await advanceTo(page, 'Verify');
  await write(page, 'Result', 'Belts are found at once.');
  await press(button(page, 'Send to peers'));

  for (const peer of peers) {
    const queue = await open(peer, '/app/', {
      viewport: { width: 1280, height: 800 },
    });
    await press(button(queue, /^Verification queue/));
    await press(button(queue, 'Confirm'));
    await press(button(queue, 'I saw it'));
    await expect(queue.getByText('Nothing to verify')).toBeVisible();
  }

  await expect(page.getByText('2 of 2 confirmed')).toBeVisible();
  await advanceTo(page, 'Expand');
  await write(page, 'Place 1', 'Rack 2');
  await advanceTo(page, 'Review');
  await write(page, 'Lessons learned', 'Use large letters.');
  for (const name of ['Effect on morale', 'Effect on customers']) {
    await press(
      page
        .getByRole('radiogroup', { name })
        .getByRole('radio', { name: '4 of 5' }),
      'Space',
    );
  }
  await advanceTo(page, 'Done');
  expect(await balances(ana, ...peers)).toEqual([80, 5, 5]);
});

test('a sheet keeps the focus, closes on Escape and gives the focus back', async ({
  org,
  open,
}) => {
  await ideaAt('verify', { author: await org.add('Ana Ruiz') });
  const page = await open(await org.add('Ben Okafor'), '/app/verify');
  await press(button(page, 'Reject'));
  const sheet = page.getByRole('dialog');
  await tabTo(button(sheet, 'Yes, reject'));
  await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Reject')).toBeFocused();
});
