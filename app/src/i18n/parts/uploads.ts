export const uploads = {
  media: {
    addPhoto: 'Add photo',
    attach: 'Add photo, video or voice',
    allAttached: 'There is room for {{max}} files. Remove one to add another.',
    kinds: { audio: 'Voice note' },
    review: { audio: 'Use voice note' },
    slot: {
      add: '{{label}}: add photo or video',
      replace: '{{label}}: replace',
      remove: '{{label}}: remove',
    },
    upload: {
      held: 'Ready to send',
      unusable: 'Cannot be attached',
      remove: 'Remove file',
    },
  },
} as const;
