const minutesOf = (minutes: number): string => {
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes === 1 ? 'a minute' : `${minutes} minutes`;
};

export const access = {
  'code_expired.card':
    'This code is mistyped, used or too old. Check it, or ask an admin for a new card.',
  pin_needed: 'Choose a PIN of six digits',
  'pin_needed.current': 'Enter your PIN first',
  weak_pin:
    'That PIN is too easy to guess. Avoid runs, repeats and your employee number.',
  'wrong_code.pin': 'The number or the PIN is wrong. Try again.',
  'wrong_code.currentPin': 'That is not your PIN. Try again.',
  'too_many_requests.pin': ({ minutes }: { minutes: number }) =>
    `Too many wrong PINs. Try again in ${minutesOf(minutes)}, or ask an admin for a new card.`,
  'too_many_requests.device': ({ minutes }: { minutes: number }) =>
    `Too many wrong PINs on this device. Try again in ${minutesOf(minutes)}, or use another.`,
  'unauthenticated.device': 'This is no longer a shared device',
  'forbidden.sharedDevice':
    'A passkey would stay on this shared device. Add one on your own phone.',
  'not_found.sharedDevice': 'That shared device was not found',
  'id_taken.sharedDevice': 'Another shared device has that id',
  'removed.sharedDevice': 'That shared device was revoked. Enrol it again.',
  too_many_devices: ({ limit }: { limit: number }) =>
    `An organization can have ${limit} shared devices. Revoke one first.`,
};

interface Holder {
  name: string;
  /** The employee number, or else the address. */
  knownAs: string | null;
}

const holder = ({ name, knownAs }: Holder): string =>
  knownAs ? `${name} (${knownAs})` : name;

export const accessLog = {
  'log.cardsMade': (values: { people: Holder[]; others: number }) =>
    `Made a sign-in card for ${values.people.map(holder).join(', ')}${values.others > 0 ? ` and ${values.others} more` : ''}`,
  'log.cardReplaced': (values: Holder & { points: number }) =>
    `Made a new sign-in card for ${holder(values)}, whose balance was ${values.points}`,
  'log.signedOutEverywhere': (values: Holder) =>
    `Signed out ${holder(values)} everywhere`,
  'log.deviceEnrolled': ({ name }: { name: string }) =>
    `Enrolled the shared device "${name}"`,
  'log.deviceRevoked': ({ name }: { name: string }) =>
    `Revoked the shared device "${name}"`,
};
