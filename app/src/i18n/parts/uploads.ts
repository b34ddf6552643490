export const uploads = {
  media: {
    addPhoto: 'Add photo',
    attach: 'Add photo, video or voice',
    allAttached: 'There is room for {{max}} files. Remove one to add another.',
    noPlaceFor_one: 'There is no place for more, so 1 file was left out.',
    noPlaceFor_other:
      'There is no place for more, so {{count}} files were left out.',
    shortenFirst:
      '{{message}} Shorten it in your gallery first, or record it with this app.',
    notPhoto: 'Only a photo can go here.',
    damaged: 'This file is damaged or incomplete, and cannot be read.',
    rejected_one: '1 place is taken by a file of an earlier attempt.',
    rejected_other: '{{count}} places are taken by files of earlier attempts.',
    stepFull: 'A step holds {{max}} files. Remove one to add another.',
    camera: { ghostAfter: 'Show “after”' },
    kinds: { audio: 'Voice note' },
    sources: { voice: 'Record a voice note' },
    review: {
      audio: 'Use voice note',
      part: 'Use this part',
      sentAsItIs:
        'There is no preview of this format here, so nothing in it can be blurred or marked. It is sent as it is.',
    },
    viewer: { removeTitle: { audio: 'Remove this voice note?' } },
    blocked: {
      microphone: {
        title: 'Microphone access is off',
        message:
          'Allow the microphone in Settings to record a voice note. You can also go on without one.',
      },
      noMicrophone: {
        title: 'The microphone did not start',
        message:
          'This device has none, another app is using it, or this page may not use it.',
      },
      microphoneInBrowser: {
        title: 'Microphone settings in this browser',
        steps:
          '1. Press the icon at the left of the address bar.\n2. Open the site’s settings or permissions.\n3. Set Microphone to Allow, and come back.',
        tryAgain: 'Try the microphone again',
      },
    },
    voice: {
      startHint: 'Press and speak, for up to {{seconds}} seconds.',
      stopHint: 'Press again when you have finished.',
      play: 'Play: {{label}}',
      pause: 'Pause: {{label}}',
      position: 'Position in the voice note',
      failed: 'This could not be played. Check your connection.',
    },
    trim: {
      title: 'Choose up to {{seconds}} seconds to keep',
      kept: '{{start}} to {{end}} of {{length}} is kept.',
      start: {
        name: 'Start',
        earlier: 'Start a second earlier',
        later: 'Start a second later',
      },
      end: {
        name: 'End',
        earlier: 'End a second earlier',
        later: 'End a second later',
      },
    },
    markup: {
      tools: { blur: 'Blur' },
      blurHint: 'Drag over a face or a paper to hide it.',
    },
    order: {
      open: 'Reorder',
      title: 'Order of files',
      earlier: 'Move earlier: {{place}}',
      later: 'Move later: {{place}}',
      moved: 'Now {{index}} of {{count}}',
      offline: 'Files that have been sent can be moved once you are online.',
    },
    slot: {
      add: '{{label}}: add photo or video',
      replace: '{{label}}: replace',
      remove: '{{label}}: remove',
    },
    upload: {
      held: 'Ready to send',
      unusable: 'Cannot be attached',
      remove: 'Remove file',
      stranded: 'Not attached to its idea',
      openIdea: 'Open the idea',
    },
  },
} as const;
