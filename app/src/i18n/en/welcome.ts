export const welcome = {
  title: 'Make your shift better',
  lead: 'Spot a problem, try a fix with your team, and earn points as it spreads.',
  email: 'Work e-mail',
  emailExample: 'name@company.com',
  sendCode: 'Send me a code',
  demo: 'This is a demo with sample data. Look around as:',
  demoAs: 'Sign in as {{role}} {{displayName}}',
  roles: { member: 'Member', manager: 'Manager', admin: 'Admin' },
  codeTitle: 'Enter your code',
  codeSent: 'We sent six digits to {{email}}. They work for ten minutes.',
  code: 'Code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
} as const;

export const notSetUp = {
  title: 'Your organization is not set up yet',
  lead: 'Check your address for a typo, or tell us who you are and we will get in touch.',
  orgName: 'Organization name',
  contact: 'Contact',
  contactHint: 'Who to ask for, with a phone number or an e-mail address.',
  request: 'Request access',
  sent: 'Request sent',
  sentHint: 'You can sign in as soon as your organization is set up.',
  backToSignIn: 'Back to sign-in',
} as const;

export const server = {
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
} as const;
