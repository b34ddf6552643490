import type { Locator } from '@playwright/test';
import { ideaPath } from './support/cycle.ts';
import { expect, ideaAt, test } from './support/index.ts';

/** Each word inside that is broken, cut off, or drawn over another. An icon is a word of one letter. */
function faultsIn(area: Locator): Promise<string[]> {
  return area.evaluate((root) => {
    const faults: string[] = [];
    const drawn: { word: string; box: DOMRect }[] = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      const holder = text.parentElement!;
      if (!holder.checkVisibility({ opacityProperty: true })) continue;
      if (holder.scrollWidth > holder.clientWidth + 1)
        faults.push(`cut off: ${text.textContent}`);
      for (const { 0: word, index } of text.textContent!.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const box = range.getBoundingClientRect();
        if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
        if (box.left < 0 || box.right > innerWidth)
          faults.push(`outside: ${word}`);
        for (const other of drawn) {
          const across =
            Math.min(box.right, other.box.right) -
            Math.max(box.left, other.box.left);
          const down =
            Math.min(box.bottom, other.box.bottom) -
            Math.max(box.top, other.box.top);
          if (across > 1 && down > box.height / 4)
            faults.push(`${word} on ${other.word}`);
        }
        drawn.push({ word, box });
      }
    }
    return drawn.length > 0 ? faults : ['nothing is drawn'];
  });
}

test('at 200% text the stepper, the tabs and Impact neither collide nor break words', async ({
  org,
  open,
}) => {
  const author = org.admin;
  const verifiers = [await org.add('Ben Okafor'), await org.add('Caro Lind')];
  await ideaAt('done', { author, verifiers });
  const idea = await ideaAt('experiment', { author });

  const page = await open(author, ideaPath(idea), { isMobile: true });
  const stepper = page.getByRole('img', { name: 'Step 2 of 5' });
  await expect(stepper.getByText('Step 2 of 5')).toHaveCount(0);

  async function expectWhole(name: string, areas: Locator[]) {
    // This is how a phone's browser enlarges text, and nothing else with it.
    await page.addStyleTag({
      content: 'html { text-size-adjust: 200% !important }',
    });
    await expect(page.getByRole('heading').first()).toHaveCSS(
      'font-size',
      '40px',
    );
    for (const width of [320, 390, 1280]) {
      await page.setViewportSize({ width, height: 2400 });
      for (const area of areas) {
        await expect
          .configure({ soft: true })
          .poll(() => faultsIn(area), { message: `${area} at ${width}` })
          .toEqual([]);
      }
      await page.screenshot({
        path: test.info().outputPath(`${name}-${width}.png`),
      });
    }
  }

  await expectWhole('idea', [stepper, page.getByRole('tablist', { name: 'Parts of this idea' })]);
  await page.goto('/app/impact');
  await expect(page.getByText('Return on investment')).toBeVisible();
  await expectWhole('impact', [
    page.getByRole('main'),
    page.getByRole('navigation'),
  ]);
});
