import { expect, test } from 'vitest';
import { newCommentBodySchema } from '../contract/comments.ts';
import { isolated, foldText, textLength } from './text.ts';

test('length is code points after composing and trimming', () => {
  expect([textLength(' e\u0301 '), textLength('👍👍')]).toEqual([1, 2]);
});

test('a comment holds 1,000 emoji and not 1,001', () => {
  const fits = (count) =>
    newCommentBodySchema.safeParse({ text: '👍'.repeat(count) }).success;
  expect([fits(1000), fits(1001)]).toEqual([true, false]);
});

test('folding drops case and marks', () => {
  expect(foldText(' JOSÉ Łukasz Søren Straße ')).toBe(
    'jose lukasz soren strasse',
  );
});

test('only text that could turn its sentence round is isolated', () => {
  expect(['Añá', 'سارة', 'a\u202eb'].map(isolated)).toEqual([
    'Añá',
    '\u200e\u2068سارة\u2069',
    '\u200e\u2068a\u202eb\u2069',
  ]);
});
