export const overlay = {
  people: {
    declineTitle: 'Decline {{name}}?',
    declineHint: 'Their request to join is removed. They can ask again.',
  },
  media: {
    review: {
      retakeTitle: 'Discard this and take another?',
      leaveOutTitle: 'Leave this one out?',
    },
    markup: {
      discardTitle: 'Discard your marks?',
      discardMessage: 'The photo stays as it was before.',
    },
  },
  profile: {
    removePhotoTitle: 'Remove your photo?',
    removePhotoHint: 'Colleagues see your initials in its place.',
  },
  passkeys: {
    removeTitle: 'Remove this passkey?',
    removeHint:
      'The passkey added {{time}} stops working. You can still sign in with a code.',
  },
} as const;
