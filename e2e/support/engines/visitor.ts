import { expect } from '@playwright/test';
import type { Session } from './session.ts';

const PATIENCE = { timeout: 30_000, intervals: [100] };
/** Leaves out covered screens, and controls that cannot be used yet. */
const USABLE = `not(ancestor-or-self::*[@aria-hidden='true' or @aria-disabled='true' or @inert])`;
/** A click would miss a sheet that is sliding in, or count as the second half of a double tap. */
const IS_STILL = `return !document.querySelector('[data-testid=tap-shield]') &&
  document.getAnimations().every((each) => each.playState !== 'running' || each.effect.getTiming().iterations !== 1)`;

/** Acts as a person would, by the names on the page. Each action waits for its control. */
export function visitor(session: Session) {
  const text = () => session.run('return document.body.innerText');
  const act = (xpath: string, action: (id: string) => Promise<unknown>) =>
    expect(async () => {
      try {
        await action(await session.find(xpath));
      } catch (error) {
        throw new Error(`${xpath}: ${error}\nThe page reads: ${await text()}`);
      }
    }).toPass(PATIENCE);
  const settled = () =>
    expect.poll(() => session.run(IS_STILL), PATIENCE).toBe(true);

  return {
    sees: (words: string) => expect.poll(text, PATIENCE).toContain(words),
    presses: (name: string) =>
      act(
        `(//*[self::button or @role='button' or @role='tab'][starts-with(@aria-label, '${name}') or .//*[starts-with(text(), '${name}')]][${USABLE}])[last()]`,
        async (id) => {
          await settled();
          await session.click(id);
        },
      ),
    types: (label: string, typed: string) =>
      act(
        `//*[self::input or self::textarea][@aria-label='${label}'][${USABLE}]`,
        (id) => session.type(id, typed),
      ),
    /** WebDriver cannot work the system's file dialog, so the page's input stays open to it instead. */
    async picks(path: string, openDialog: () => Promise<unknown>) {
      await session.run('HTMLInputElement.prototype.click = () => {}');
      await openDialog();
      await act(`//input[@type='file']`, (id) => session.type(id, path));
    },
  };
}
