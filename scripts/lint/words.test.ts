import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/paths.js';

const eslint = new ESLint({ cwd: ROOT });

test.each([
  [`<Text>Save</Text>`, ['outside']],
  [`<Text>{done ? 'done' : t('a.b')}</Text>`, ['outside']],
  ['<Button label={`${count} left`} />', ['outside']],
  [`<Icon aria-label="close" />`, ['outside']],
  [`showToast('saved', 'info')`, ['outside']],
  [`({ reason: 'Try again' })`, ['outside']],
  [`<Text variant="meta">{step === 'done' && t('a.b')} · 5</Text>`, []],
  [`new Error('This effect has been stopped')`, []],
  [`0; const label = t('a.b')`, ['tooEarly']],
])('words outside the catalog: %s', async (code, expected) => {
  const [{ messages }] = await eslint.lintText(`const a = () => ${code};`, {
    filePath: 'app/src/screens/A.tsx',
  });
  expect(
    messages
      .filter(({ ruleId }) => ruleId === 'house/words')
      .map(({ messageId }) => messageId),
  ).toEqual(expected);
});
