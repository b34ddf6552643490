import { mergeLine, mergeText } from '../src/helpers/mergeText';

test.each([
  [
    'each adds a sentence',
    'It jams.',
    'It jams. Daily.',
    'It jams. It is loud.',
    'It jams. Daily. It is loud.',
  ],
  [
    'the original has no full stop',
    'It jams',
    'It jams. Daily.',
    'It jams. It is loud.',
    'It jams. Daily. It is loud.',
  ],
  [
    'one adds before and one after',
    'It jams.',
    'Look! It jams.',
    'It jams.\n\nOil it.',
    'Look! It jams.\n\nOil it.',
  ],
  [
    'each adds a line',
    '- oil\n- rags',
    '- oil\n- rags\n- tape',
    '- oil\n- rags\n- glue',
    '- oil\n- rags\n- tape\n- glue',
  ],
  [
    'each changes another sentence',
    'A 1.5 m gap. Same. Two.',
    'A 2.5 m gap. Same. Two.',
    'A 1.5 m gap. Same. Three.',
    'A 2.5 m gap. Same. Three.',
  ],
  [
    'one corrects the end and one adds to it',
    'Same. It jms.',
    'Same. It jams.',
    'Same. It jms. Oil it.',
    'Same. It jams. Oil it.',
  ],
  [
    'both add the same',
    'It jams.',
    'It jams. Daily.',
    'It jams. Daily. Oil it.',
    'It jams. Daily. Oil it.',
  ],
  [
    'both rewrite it',
    'It jams.',
    'It sticks.',
    'It stops.',
    'It sticks.\n\nIt stops.',
  ],
  ['both start from nothing', '', 'Oil it', 'Clean it', 'Oil it\n\nClean it'],
  ['one empties it', 'It jams.', '', 'It stops.', 'It stops.'],
])('Keep both where %s', (_case, original, theirs, mine, merged) => {
  expect(mergeText(original, theirs, mine)).toBe(merged);
});

test('a field of one line stays one line', () => {
  expect(mergeLine('Buy oil', 'Buy rags', 'Buy tape')).toBe(
    'Buy rags / Buy tape',
  );
});
