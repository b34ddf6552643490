export const signIn = {
  welcome: {
    title: 'Make your shift better',
    lead: 'Spot a problem, try a fix with your team, and earn points as it spreads.',
    email: 'Work e-mail',
    emailExample: 'name@company.com',
    sendCode: 'Send me a code',
    demo: 'This is a demo with sample data. Look around as:',
    demoAs: 'Sign in as {{role}} {{displayName}}',
    roles: {
      member: 'Member',
      manager: 'Manager',
      admin: 'Admin',
    },
    codeTitle: 'Enter your code',
    codeSent: 'We sent six digits to {{email}}. They work for ten minutes.',
    code: 'Code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    haveCode: 'I already have a code',
    codeEarlier:
      'Type the six digits that we sent to {{email}}. A code works for ten minutes.',
    codeSlow:
      'The mail to {{email}} is taking longer than usual. Type its six digits here when it arrives.',
  },
  notSetUp: {
    title: 'Your organization is not set up yet',
    lead: 'Check your address for a typo, or tell us who you are and we will get in touch.',
    orgName: 'Organization name',
    contact: 'Contact',
    contactHint: 'Who to ask for, with a phone number or an e-mail address.',
    request: 'Request access',
    sent: 'Request sent',
    sentHint: 'You can sign in as soon as your organization is set up.',
    backToSignIn: 'Back to sign-in',
    emailHint: 'Mistyped? Correct it here to sign in.',
    continue: 'Continue',
  },
  server: {
    choose: 'Connect to your workplace',
    current: 'Server: {{server}}',
    address: 'Server address',
    hint: 'Your IT team has this address, or a QR code that you can scan with the camera app.',
    invalid: 'Enter an address like ideas.company.com',
    connect: 'Connect',
    confirmTitle: 'Connect to this server?',
    confirm:
      'Your sign-in and your ideas will go to this address. Connect only if it is your workplace’s.',
    unencrypted:
      'This connection is not encrypted. Use it only on a network that you trust.',
    signsOut: 'You will be signed out of {{server}}.',
  },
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
} as const;
