import { expect } from 'vitest';
import { runFrontline } from '../../e2e/support/serverProcess.ts';

type Place = { dataDir: string; env?: Record<string, string> };

export async function succeed(
  command: string,
  file: string,
  { dataDir, env }: Place,
) {
  const { code, output } = await runFrontline(
    [command, file, '--data', dataDir],
    { env },
  );
  expect(code, output).toBe(0);
}

export async function expectRefusal(
  command: string,
  file: string,
  { dataDir, env }: Place,
  reason: RegExp,
) {
  const { code, output } = await runFrontline(
    [command, file, '--data', dataDir],
    { env },
  );
  expect(output.trimEnd().split('\n').at(-1)).toMatch(reason);
  expect(code).toBe(1);
}
