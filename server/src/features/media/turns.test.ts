import { setImmediate } from 'node:timers/promises';
import { afterEach, expect, test } from 'vitest';
import { inTurn, type Turn } from './turns.ts';

const running = new Map<string, () => void>();

/** Its name starts with its person's letter. */
function queue(name: string, turn: Partial<Turn> = {}): void {
  void inTurn(
    { personId: name[0]!, lane: 'quick', megabytes: 50, ...turn },
    () => new Promise<void>((resolve) => running.set(name, resolve)),
  );
}

async function runningAfter(...finished: string[]): Promise<string[]> {
  for (const name of finished) {
    running.get(name)!();
    running.delete(name);
  }
  await setImmediate();
  return [...running.keys()];
}

afterEach(async () => {
  while ((await runningAfter(...running.keys())).length > 0);
});

test('a colleague starts at once, however much one person has queued', async () => {
  for (const name of ['a1', 'a2', 'a3', 'a4', 'a5', 'b1']) queue(name);
  expect(await runningAfter()).toEqual(['a1', 'b1']);
  expect(await runningAfter('a1')).toEqual(['b1', 'a2']);
});

test('huge work runs alone and goes round by person, while a photo passes it', async () => {
  for (const name of ['a1', 'a2', 'b1', 'b2', 'c1'])
    queue(name, { lane: 'slow', megabytes: 400 });
  queue('d1');
  expect(await runningAfter()).toEqual(['a1', 'd1']);
  expect(await runningAfter('a1', 'd1')).toEqual(['b1']);
  expect(await runningAfter('b1')).toEqual(['c1']);
  expect(await runningAfter('c1')).toEqual(['a2']);
});

test('one’s own photo passes one’s own conversion only if both fit in memory', async () => {
  queue('a1', { lane: 'slow', megabytes: 300 });
  queue('a2', { megabytes: 300 });
  queue('a3');
  expect(await runningAfter()).toEqual(['a1', 'a3']);
  expect(await runningAfter('a3')).toEqual(['a1']);
  expect(await runningAfter('a1')).toEqual(['a2']);
});
