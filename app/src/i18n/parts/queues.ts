export const queues = {
  sync: {
    submittedWithout:
      'This idea was already submitted, without your latest changes. Submit it again to add them, or discard them.',
    wasSubmitted:
      'Your draft had already been submitted. To withdraw the idea, archive it.',
    draftMoved:
      'This draft was discarded on another device. What you added here is kept as a new draft.',
    draftGone: 'This draft was discarded on another device.',
    commentChanged:
      'On another device you changed this comment to “{{text}}”. Retry replaces that with this one.',
    keepsFailing: 'The server keeps failing on this. Edit it, or retry later.',
    withdrawalRefused: 'That could not be taken back. {{reason}}',
    notWithdrawn: {
      discard: 'Your draft was not discarded',
      deleteComment: 'Your comment was not deleted',
      deleteMedia: 'Your photo or video was not removed',
    },
    dismiss: 'Dismiss',
    withdrawing_one:
      '{{count}} thing that you took back is waiting to be removed. If it had already arrived, colleagues can see it until then.',
    withdrawing_other:
      '{{count}} things that you took back are waiting to be removed. If they had already arrived, colleagues can see them until then.',
  },
  feed: {
    draftStatus: { paused: 'Not submitted', clashing: 'Two versions' },
  },
  newIdea: {
    submitQueued: 'This idea is waiting to be submitted.',
    submitted: 'This idea has been submitted.',
    submitPaused: {
      edited:
        'You changed this draft after Submit. Submit it again when it is ready.',
      changedElsewhere:
        'This draft was changed on another device, so it was not submitted. Read it, then submit it again.',
      discardedElsewhere:
        'This draft was discarded on another device, so it was not submitted. Your changes are kept here.',
    },
    clashing:
      'This draft was also changed on another device. Choose what stays.',
    compare: 'Compare',
    review: 'Review',
    keepAsDraft: 'Keep as draft',
    keptAsDraft: 'Kept as a draft. It will not be submitted.',
  },
  profile: {
    withdrawing_one:
      '{{count}} thing that you took back has not been removed yet. Colleagues may see it until you sign in here again.',
    withdrawing_other:
      '{{count}} things that you took back have not been removed yet. Colleagues may see them until you sign in here again.',
  },
  comments: { text: 'Comment' },
} as const;
