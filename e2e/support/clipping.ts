import type { Locator } from '@playwright/test';

/** Each word inside that is broken, cut off, or drawn over another. An icon is a word of one letter. */
export function faultsIn(area: Locator): Promise<string[]> {
  return area.evaluate((root) => {
    const faults: string[] = [];
    const drawn: { word: string; box: DOMRect }[] = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      const holder = text.parentElement!;
      if (!holder.checkVisibility({ opacityProperty: true })) continue;
      // A screen that lies under the open one.
      if (holder.closest('[aria-hidden="true"]:has(main, h1)')) continue;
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
