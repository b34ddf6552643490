import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Playwright drives only its own builds of WebKit and Firefox. Debian's take these commands of the WebDriver standard. */
export interface Session {
  go(url: string): Promise<unknown>;
  run(script: string): Promise<any>;
  /** The id of the first element at this XPath. */
  find(xpath: string): Promise<string>;
  click(element: string): Promise<unknown>;
  type(element: string, text: string): Promise<unknown>;
}

/** Where a browser may write, and how it leaves word of what to stop. */
export interface Host {
  home: string;
  stops: (() => Promise<unknown>)[];
}

export const ELEMENT_ID = 'element-6066-11e4-a52e-4f735466cecf';

/** Starts a program with no settings of the developer's, in the C locale, which WebKit reports as its language. It is stopped with its children. */
export async function startProgram(
  { home, stops }: Host,
  [program, ...args]: string[],
  { env, stdio = 'ignore' }: SpawnOptions = {},
) {
  const child = spawn(program!, args, {
    detached: true,
    stdio,
    env: { PATH: process.env.PATH, HOME: home, LANG: 'C.UTF-8', ...env },
  });
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  stops.push(() => {
    if (child.exitCode === null && child.signalCode === null)
      process.kill(-child.pid!);
    return ended;
  });
  return child;
}
