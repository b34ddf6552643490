export const media = {
  title: 'Photos and videos',
  count: '{{count}} of {{max}}',
  add: 'Add photo or video',
  addTo: 'Add photo or video to {{step}}',
  dropHere: 'Drop to attach',
  full: 'A step holds {{max}} photos and videos. Remove one to add another.',
  leftOut_one:
    'A step holds {{max}} photos and videos, so 1 file was left out.',
  leftOut_other:
    'A step holds {{max}} photos and videos, so {{count}} files were left out.',
  notMedia: 'This file is not a photo or a video.',
  emptyFile: 'This file is empty.',
  aboutFile: '{{name}}: {{message}}',
  unreadable: 'This file could not be opened. Try again.',
  noRoom: 'This device has no room to keep the file. Free some and try again.',
  preparing: 'Getting it ready',
  notLoaded: 'This could not be opened. Check your connection.',
  kinds: { photo: 'Photo', video: 'Video' },
  place: '{{kind}} {{index}} of {{count}}',
  described: '{{place}}: {{caption}}',
  keep: 'Keep it',
  caption: 'Caption',
  captionExample: 'Add a caption',

  sources: {
    avatarTitle: 'Profile photo',
    photo: 'Take a photo',
    video: 'Record a video',
    videoHint: 'Up to {{seconds}} seconds',
    library: 'Choose from library',
  },

  blocked: {
    camera: {
      title: 'Camera access is off',
      message:
        'Allow the camera in Settings to take photos and videos. You can also go on without them.',
    },
    library: {
      title: 'Photo library access is off',
      message:
        'Allow your photos in Settings to choose from them. You can also go on without them.',
    },
    noCamera: {
      title: 'The camera did not start',
      message: 'This device has none, or another app is using it.',
    },
    settings: 'Open Settings',
    browserTitle: 'Camera settings in this browser',
    browserSteps:
      '1. Press the icon at the left of the address bar.\n2. Open the site’s settings or permissions.\n3. Set Camera to Allow, and come back.',
    tryAgain: 'Try the camera again',
  },

  camera: {
    title: 'Camera',
    mode: 'Photo or video',
    shoot: 'Take photo',
    record: 'Start recording',
    stop: 'Stop recording',
    flip: 'Flip camera',
    torch: 'Torch',
    ghost: 'Show “before”',
    secondsLeft: '{{seconds}} s left',
    silent: 'The microphone is off, so the video has no sound.',
    failed: 'That did not work. Try again.',
  },

  review: {
    retake: 'Retake',
    photo: 'Use photo',
    video: 'Use video',
    all: 'Use all {{count}}',
    markUp: 'Mark up',
    leaveOut: 'Leave this one out',
    noPreview:
      'There is no preview of this format here. It shows once it is uploaded.',
    discardTitle: 'Discard without attaching?',
    discardMessage: 'What you took, drew or wrote here is lost.',
  },

  markup: {
    canvas: 'Drawing area',
    hint: 'Drag to draw, or tap to place.',
    tool: 'Tool',
    tools: { arrow: 'Arrow', circle: 'Circle', pen: 'Pen' },
    ink: 'Colour',
    inks: { magenta: 'Magenta', yellow: 'Yellow', cyan: 'Cyan' },
    undo: 'Undo',
    failed: 'The marks could not be saved. Try again.',
  },

  upload: {
    draft: 'Saved on this device',
    offline: 'Waiting for a connection',
    queued: 'Waiting to upload',
    sending: 'Uploading, {{percent}}%',
    finishing: 'Finishing',
    failed: 'Upload failed',
    several: '{{count}} files',
    gone: 'The file is no longer on this device.',
    stalled: 'Nothing got through for {{seconds}} seconds.',
    cancel: 'Cancel upload',
    cancelTitle: 'Cancel this upload?',
    cancelMessage: 'The file will not be attached.',
  },

  viewer: {
    title: 'Viewer',
    place: '{{index}} of {{count}}',
    previous: 'Previous',
    next: 'Next',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    play: 'Play',
    pause: 'Pause',
    mute: 'Mute',
    unmute: 'Unmute',
    position: 'Position in the video',
    photoFailed: 'This photo could not be loaded.',
    videoFailed: 'This video could not be played.',
    processing:
      'A copy that plays here is being made. It starts when it is ready.',
    editCaption: 'Edit caption',
    removeTitle: {
      photo: 'Remove this photo?',
      video: 'Remove this video?',
    },
    removeMessage: 'It is deleted for everyone.',
    reason: 'Reason',
    reasonHint: 'Shown in the idea’s history.',
  },

  compare: {
    title: 'Before and after',
    before: 'Before',
    both: 'Both',
    after: 'After',
    show: 'What to show',
    divider: 'Divider between before and after',
    share: '{{percent}}% before',
  },
} as const;
