import { expect, test } from 'vitest';
import { newCommentBodySchema } from '../contract/comments.ts';
import { foldText, textLength } from './text.ts';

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
