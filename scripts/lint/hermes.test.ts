import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/paths.js';
import { hermes } from './hermes.js';

const eslint = new ESLint({
  cwd: ROOT,
  overrideConfigFile: true,
  overrideConfig: [
    { ...typescript.configs.base, files: ['**/*.{ts,tsx}'] },
    hermes,
  ],
});

test.each([
  ['app/src/a.tsx', 'ideas.toSorted()', 1],
  ['core/src/a.ts', 'ideas.toSorted()', 1],
  ['core/src/a.ts', '/[\\p{L}--a]/v', 1],
  ['core/src/a.ts', `new RegExp('a', 'v')`, 1],
  ['app/src/a.ts', 'Object.groupBy(ideas, stepOf)', 1],
  ['app/src/a.ts', 'new Set(a).union(b)', 1],
  ['app/src/a.ts', 'new Intl.RelativeTimeFormat()', 1],
  ['app/src/a.ts', 'new Intl.PluralRules()', 1],
  ['app/src/a.ts', 'new Intl.Segmenter()', 1],
  ['app/src/a.ts', 'number.formatToParts(1)', 1],
  ['app/src/a.ts', 'new Intl.NumberFormat().format(ideas.at(-1))', 0],
  ['core/src/a.ts', 'z.union(shapes.map(strict))', 0],
  ['app/src/a.web.ts', 'ideas.toSorted()', 0],
  ['core/src/a.test.ts', 'ideas.toSorted()', 0],
  ['server/src/a.ts', 'ideas.toSorted()', 0],
])('Hermes: %s with `%s` has %i complaints', async (filePath, code, count) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(
    Array(count).fill(expect.stringMatching(/^es-x\//)),
  );
});
