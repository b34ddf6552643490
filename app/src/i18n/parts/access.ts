export const access = {
  card: {
    open: 'I have a sign-in card',
    title: 'Sign in with a card',
    code: 'Code on your card',
    codeHint: 'Twelve letters and digits. A code from Profile works here too.',
    continue: 'Continue',
    hello: 'Hello, {{name}}',
    pinLead:
      'Your PIN signs you in on the shared tablets at work. Tell it to nobody.',
    linkLead: 'If that is you, sign in on this device.',
    switchTitle: 'Sign in with this card?',
    switchHint:
      '{{name}} is signed in here and must sign out first. Their unsent work is kept.',
  },
  pin: {
    label: 'PIN',
    title: 'Your PIN',
    set: 'Set a PIN',
    change: 'Change your PIN',
    hint: 'For the shared tablets at work',
    lead: 'On a shared tablet you enter {{employeeNumber}} and this PIN. It works nowhere else.',
    choose: 'Choose a PIN of six digits',
    again: 'Enter the same PIN again',
    current: 'Enter your current PIN',
    differs: 'The two PINs were not the same. Start again.',
    saved: 'Your PIN is saved',
  },
  shared: {
    title: 'Who is next?',
    named: 'Shared device: {{name}}, {{organizationName}}',
    unnamed: 'Shared device',
    number: 'Employee number or e-mail',
    numberHint: 'Type it, or scan your badge.',
    pinOf: 'Enter the PIN for {{employeeNumber}}',
    noPin:
      'No PIN, or forgot it? Set one in Profile on your own phone, or ask an admin for a card.',
    signedInAs: 'Signed in as {{name}}',
    handOver: 'Hand over',
    lockedInReview:
      'You were signed out before you used this, so it was not sent.',
    locking_one: 'Locking in {{count}} second. Touch the screen to stay.',
    locking_other: 'Locking in {{count}} seconds. Touch the screen to stay.',
  },
  phoneLink: {
    title: 'Sign in on your phone',
    hint: 'Show a QR code to scan with it',
    lead: 'Whoever scans the code is signed in as you, so let nobody else see it.',
    show: 'Show the code',
    scan: 'Scan this with your phone’s camera, or tap “{{button}}” on the phone and type the code. It works once, for two minutes.',
    qr: 'QR code that signs in your phone',
  },
  everywhere: {
    title: 'Sign out everywhere',
    hint: 'If you have lost your phone',
    question: 'Sign out everywhere?',
    message:
      'You are signed out on every device, this one too, and your passkeys are removed.',
    pin: 'A PIN that you set on your own phone or computer is removed too.',
    noMailbox:
      'A PIN that you set on your own phone is removed too. To get back in, use a shared tablet or ask an admin for a new card.',
    personHint: 'If they have lost their phone or card',
    personQuestion: 'Sign out {{name}} everywhere?',
    personMessage:
      'Their passkeys and any unused card stop working, and so does a PIN that was set on their own phone. They are told who did this.',
    done: '{{name}} is signed out everywhere',
  },
  profile: {
    signingIn: 'Signing in',
    limited:
      'This sign-in began with a PIN or a card, so it has fewer powers than your role. For all of them, sign in on your own device with a mailed code. A manager can also use a new card there.',
  },
  cards: {
    lead: 'A card lets someone sign in without a mailbox. It works once, within 14 days.',
    team: 'Team',
    everyone: 'Everyone listed',
    notSignedIn: 'Has not signed in',
    signedIn: 'Has signed in',
    hasCard: 'Has a card until {{day}}',
    nobody: 'Nobody to make a card for',
    nobodyHint: 'Only active people can get one. Add some under People.',
    others_one:
      '{{count}} more person is not listed. Whoever still needs a card appears once these are made.',
    others_other:
      '{{count, number}} more people are not listed. Whoever still needs a card appears once these are made.',
    make_zero: 'Choose who gets a card',
    make_one: 'Make {{count}} card',
    make_other: 'Make {{count}} cards',
    replaceTitle_one: 'Sign out {{count}} person?',
    replaceTitle_other: 'Sign out {{count}} people?',
    replaceHint:
      'A new card signs its person out everywhere, and ends their PIN and earlier card. They are told that you made it, and it is logged.',
    once: 'Print these now, because they cannot be shown again. Give each card only to its person: whoever has it can sign in as them.',
    print: 'Print',
    forPerson: 'Make a sign-in card',
    forPersonHint: 'For a first sign-in, or a forgotten PIN',
    paper: {
      qr: 'QR code of {{name}}',
      how: 'Scan with your phone. Or open {{site}}, tap “{{button}}” and type:',
      terms: 'Works once, until {{date}}. Let nobody else use it.',
    },
  },
  devices: {
    none: 'No shared devices yet',
    noneHint:
      'Open this page on the tablet and enrol it. People then sign in there with their number and PIN.',
    enrol: 'Enrol this device',
    enrolHint:
      'You are signed out here, and from then on this device takes only a PIN or a card. To undo it, revoke it from another device.',
    enrolConfirm: 'Enrol',
    name: 'Name',
    nameHint: 'Where it is kept, such as Line 2.',
    used: 'Last sign-in {{time}} · Enrolled by {{name}}',
    unused: 'Not used yet · Enrolled by {{name}}',
    revoke: 'Revoke',
    revokeNamed: 'Revoke {{name}}',
    revokeTitle: 'Revoke {{name}}?',
    revokeHint:
      'Whoever is using it is signed out at once, and no PIN works there until it is enrolled again.',
  },
  admin: {
    titles: {
      AdminCards: 'Sign-in cards',
      AdminDevices: 'Shared devices',
      AdminRoster: 'Load a roster',
    },
    hints: {
      AdminCards: 'For people without a mailbox',
      AdminDevices: 'Tablets that take a number and a PIN',
    },
  },
  inbox: {
    events: {
      card_made: '{{name}} made a sign-in card for you',
      signed_out: '{{name}} signed you out everywhere',
      address_changed: '{{name}} changed the address that signs you in',
    },
    folded: {
      card_made: 'New sign-in card',
      signed_out: 'Signed out',
      address_changed: 'Address changed',
    },
    cardHint:
      'Whoever has that card can sign in as you. If you never got it, check your points and tell another admin.',
  },
} as const;
