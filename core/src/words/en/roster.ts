import type { Role } from '../../contract/people.ts';
import { account, type Account } from './adminLog.ts';

export const roster = {
  number_taken: ({ number, name }: { number: string; name: string }) =>
    `${name} already has the employee number ${number}`,
  address_or_number_needed:
    'A person needs an e-mail address or an employee number',
  admin_needs_address: 'An admin needs an e-mail address',
  'no_address.person': ({ name }: { name: string }) =>
    `${name} has no e-mail address. Print them a sign-in card.`,
  'id_taken.person': 'Another person has this id',
};

interface Change {
  from: string | null;
  to: string | null;
}

export const rosterLog = {
  'log.personAdded': (values: Account & { role: Role }) =>
    `Added ${account(values)} as ${values.role}`,
  'log.invitationSent': (values: Account) => `Invited ${account(values)}`,
  'log.nameCorrected': (values: Account & { to: string }) =>
    `Changed the name of ${account(values)} to ${values.to}`,
  'log.numberChanged': ({ name, from, to }: Change & { name: string }) =>
    `Changed the employee number of ${name} from ${from ?? 'none'} to ${to ?? 'none'}`,
  'log.addressChanged': (values: Change & { name: string; points: number }) =>
    `Changed the address of ${values.name} from ${values.from ?? 'none'} to ${values.to ?? 'none'}${values.points > 0 ? `, with their balance of ${values.points}` : ''}`,
};
