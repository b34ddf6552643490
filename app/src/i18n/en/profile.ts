export const roles = {
  member: 'Member',
  manager: 'Manager',
  admin: 'Admin',
} as const;

export const profile = {
  roleAt: '{{role}} at {{organization}}',
  name: 'Name',
  changeName: 'Change name',
  addPhoto: 'Add photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  teams: 'My teams',
  teamsHint: 'An admin sets your teams.',
  notifications: 'Notification settings',
  notificationsHint: 'Choose what is mailed to you',
  mailLead: 'Everything reaches your inbox in the app. Mail me as well when:',
  kinds: {
    added: 'I am added to an idea',
    join_requested: 'Someone asks to join my idea',
    mentioned: 'Someone mentions me',
    task_assigned: 'I am given a task',
    vote_wanted: 'An idea needs my vote',
    nudged: 'Someone reminds me to vote',
    rejected: 'My idea goes back to Experiment',
    stalled: 'My idea stands still',
    order_fulfilled: 'My order is fulfilled',
    order_refused: 'My order is refused',
  },
  signOut: 'Sign out',
  unsentTitle: 'Sign out with unsent work?',
  unsent_one:
    '{{count}} item has not been sent yet. It stays on this device, hidden from others, until you sign in here again.',
  unsent_other:
    '{{count}} items have not been sent yet. They stay on this device, hidden from others, until you sign in here again.',
  signOutAnyway: 'Sign out anyway',
} as const;

export const passkeys = {
  title: 'Passkeys',
  hint: 'Sign in without a code',
  lead: 'A passkey signs you in with your fingerprint, face or screen lock. Add one only on a device that is yours alone: whoever can unlock it can sign in as you.',
  unavailable:
    'Passkeys cannot be made here. You can always sign in with a code.',
  add: 'Add a passkey',
  added: 'Passkey added',
  addedAt: 'Added {{time}}',
  lastUsed: 'Last used {{time}}',
  neverUsed: 'Not used yet',
  remove: 'Remove the passkey added {{time}}',
  signIn: 'Use a passkey',
  noneUsed:
    'No passkey was used. Sign in with a code, then add one in Profile.',
  alreadyHere: 'This device already has your passkey.',
  failed: 'This device could not use a passkey. A code still works.',
} as const;
