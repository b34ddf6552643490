export const story = {
  print: 'Print or save as PDF',
  contents:
    'One page for the team board: the problem, the trial, the result, the pictures, the people, and a QR code that leads to the idea.',
  failed: 'The story could not be printed. Try again.',
  notDone: 'No story yet',
  notDoneHint: 'An idea gets its story when it is done.',
  byline: 'Done on {{date}} · {{team}}',
  rating: '{{value}} of 5',
  people: 'Made by',
  verifiedBy: 'Verified by {{names}}',
  scan: 'Scan to read more, or to try it in your team',
} as const;
