export const floor = {
  sync: {
    readingParked: 'Your reading was not sent',
    notWithdrawn: { deleteReading: 'Your reading was not withdrawn' },
  },
  media: { viewer: { removeTitle: { audio: 'Remove this voice note?' } } },
} as const;
