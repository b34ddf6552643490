import {
  completeMention,
  idsMentionedIn,
  keepDirections,
  queryAfterEdit,
  splitAtMentions,
} from '../src/screens/IdeaDetailScreen/comments/mentions';

test.each([
  ['', '@', ''],
  ['Hi @a', 'Hi @aa', 'aa'],
  ['Hi @Ana ', 'Hi @Ana R', 'Ana R'],
  ['Hi @An, thanks', 'Hi @Ana, thanks', 'Ana'],
  ['Hi @Ana', 'Hi @An', 'An'],
  ['ana', 'ana@', undefined],
  ['', '＠', ''],
  ['確認して@', '確認して@田中', '田中'],
  ['＠田中　', '＠田中　太', '田中　太'],
  ['Meet @', 'Meet @ ', undefined],
  ['@Ana Ruiz', '@Ana Ruiz ', undefined],
])('changing %j to %j searches for %j', (before, after, words) => {
  expect(queryAfterEdit(before, after)?.words).toBe(words);
});

test('a pick in the middle of the text keeps what follows', () => {
  const text = 'Ask @jo about it';
  const query = queryAfterEdit('Ask @j about it', text)!;
  expect(completeMention(text, query, 'José')).toBe('Ask @José about it');
});

test('only names that are still in the text are mentioned', () => {
  const picked = { short: 'Ana', long: 'Ana Ruiz', gone: 'Ben' };
  expect(idsMentionedIn('@Ana Ruiz and @Bernd, @Benno', picked)).toEqual([
    'long',
  ]);
});

test('a name is text, never a pattern', () => {
  expect(splitAtMentions('@J. (night) or @Jo', ['J. (night)', 'J.'])).toEqual([
    '',
    '@J. (night)',
    ' or @Jo',
  ]);
});

test.each([
  ['@محمد please check', ['\u200E', '\u2068@محمد\u2069', ' please check']],
  ['@John شكرا', ['\u200F', '\u2068@John\u2069', ' شكرا']],
  ['@John thanks', ['', '@John', ' thanks']],
])('%j runs in the direction of its own words', (text, parts) => {
  expect(keepDirections(splitAtMentions(text, ['محمد', 'John']))).toEqual(
    parts,
  );
});
