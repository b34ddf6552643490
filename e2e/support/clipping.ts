import { expect, test, type Locator, type Page } from '@playwright/test';

/** Each word inside that is broken, cut off, or drawn over another. An icon is a word of one letter. */
export function faultsIn(
  area: Locator,
  ignored: string[] = [],
): Promise<string[]> {
  return area.evaluate((root, ignored) => {
    const faults: string[] = [];
    const drawn: { word: string; box: DOMRect; scroller: Element | null }[] =
      [];
    const scrollerOf = (part: Element | null): Element | null =>
      !part || /auto|scroll/.test(getComputedStyle(part).overflowY)
        ? part
        : scrollerOf(part.parentElement);
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      const holder = text.parentElement!;
      if (!holder.checkVisibility({ opacityProperty: true })) continue;
      if (ignored.some((part) => text!.textContent!.includes(part))) continue;
      // A screen that lies under the open one.
      if (holder.closest('[aria-hidden="true"]:has(main, h1)')) continue;
      if (holder.scrollWidth > holder.clientWidth + 1)
        faults.push(`cut off: ${text.textContent}`);
      const scroller = scrollerOf(holder);
      for (const { 0: word, index } of text.textContent!.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const box = range.getBoundingClientRect();
        if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
        if (box.left < 0 || box.right > innerWidth)
          faults.push(`outside: ${word}`);
        // What scrolls passes under a footer or a floating button.
        for (const other of drawn.filter((it) => it.scroller === scroller)) {
          const across =
            Math.min(box.right, other.box.right) -
            Math.max(box.left, other.box.left);
          const down =
            Math.min(box.bottom, other.box.bottom) -
            Math.max(box.top, other.box.top);
          if (across > 1 && down > box.height / 4)
            faults.push(`${word} on ${other.word}`);
        }
        drawn.push({ word, box, scroller });
      }
    }
    return drawn.length > 0 ? faults : ['nothing is drawn'];
  }, ignored);
}

/** A count sits on its icon on purpose. */
const WITH_ICON = /\p{Co}/u;

/** Checks the open sheet, or else the screen, and keeps a picture. `typed` is what people wrote, which may be shortened. */
export async function expectWhole(
  page: Page,
  name: string,
  typed: string[] = [],
) {
  const dialog = page.getByRole('dialog');
  await expect(page.getByRole('heading').or(dialog).first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: /Loading|Cargando/ }),
  ).toHaveCount(0);
  const area = (await dialog.count()) ? dialog.last() : page.locator('#root');
  const faults = async () =>
    (await faultsIn(area, ['@', ...typed])).filter(
      (fault) => !WITH_ICON.test(fault),
    );
  await expect
    .configure({ soft: true })
    .poll(faults, { message: name })
    .toEqual([]);
  await page.screenshot({
    path: test.info().outputPath(`${name.replace(/\W+/g, '-')}.png`),
  });
}
