export const floor = {
  sync: {
    readingParked: 'Your reading was not sent',
    notWithdrawn: { deleteReading: 'Your reading was not withdrawn' },
  },
} as const;
