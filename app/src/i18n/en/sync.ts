export const sync = {
  unreachable: 'The server is out of reach. Check your connection.',
  timeout: 'The server took too long to answer.',
  failed: 'Something went wrong. Try again.',
  sessionExpired: 'You were signed out. Sign in again to go on.',
  alreadySubmitted:
    'This idea was already submitted, without your latest changes. Copy what you need, then discard this draft.',
  storageFull:
    'This device has no room to save your work. Keep the app open until it is sent.',
  storageUnreadable:
    'Work saved on this device could not be read. Restart the app to try again.',
  refused: 'Something you wrote was not sent. {{reason}}',
  commentParked: 'Your comment was not sent',
  open: 'Open',
  newVersion: 'A new version is ready',
  reload: 'Reload',
} as const;
