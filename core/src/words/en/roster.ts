import type { Role } from '../../contract/people.ts';
import type { RosterField } from '../../contract/roster.ts';
import { account, type Account } from './adminLog.ts';
import { grouped } from './format.ts';

const FIELDS: Record<RosterField, string> = {
  name: 'the name',
  firstName: 'the first name',
  lastName: 'the last name',
  employeeNumber: 'the employee number',
  email: 'the e-mail address',
  team: 'the team',
  role: 'the role',
  locale: 'the language',
};

interface Limit {
  limit: number;
}
interface Line {
  line: number;
}
interface Cell {
  text: string;
}
interface Named {
  name: string;
}

export const roster = {
  number_taken: ({ number, name }: { number: string; name: string }) =>
    `${name} already has the employee number ${number}`,
  address_or_number_needed:
    'A person needs an e-mail address or an employee number',
  admin_needs_address: 'An admin needs an e-mail address',
  'no_address.person': ({ name }: { name: string }) =>
    `${name} has no e-mail address. Print them a sign-in card.`,
  'id_taken.person': 'Another person has this id',
  own_account: 'You cannot deactivate yourself here',

  // A file, or pasted rows
  'too_large.roster': ({ limit }: Limit) =>
    `A roster can be at most ${limit} MB. Save only the sheet with the people, or save it as CSV.`,
  'too_large.workbook':
    'This workbook holds too much to read. Save only the sheet with the people, or save it as CSV.',
  too_many_rows: ({ limit }: Limit) =>
    `A roster can have at most ${grouped(limit)} rows. Load it in parts.`,
  too_many_columns: ({ limit }: Limit) =>
    `A roster can have at most ${limit} columns. Delete those that are not needed.`,
  too_many_teams: ({ limit }: Limit) =>
    `This would create more than ${limit} teams. Check which column is the team.`,
  'unreadable_table.format':
    'This is not a CSV or XLSX file. Save it as Excel Workbook (.xlsx) or CSV UTF-8.',
  'unreadable_table.old':
    'This is an old Excel file, or one with a password. Save it as Excel Workbook (.xlsx) without a password.',
  'unreadable_table.workbook':
    'This file is damaged, or is not an Excel workbook. Save it as Excel Workbook (.xlsx) or CSV UTF-8.',
  'unreadable_table.quote': ({ line }: Line) =>
    `Line ${line} has a quotation mark (") that is never closed. Remove it.`,
  'unreadable_table.empty': 'There are no people in this file',
  'unreadable_table.sheet': ({ name }: Named) =>
    `This workbook has no sheet called "${name}"`,
  'columns_unclear.identity':
    'No column is known to hold the employee number or the e-mail address. Choose one, or give it such a heading.',
  'columns_unclear.twice': ({ field }: { field: RosterField }) =>
    `More than one column could be ${FIELDS[field]}. Keep one of them.`,
  'columns_unclear.addresses': ({ line }: Line) =>
    `Line ${line} has more than one address, and nothing says whose each is. Paste one column of addresses, or head the right one "Work email".`,
  'columns_unclear.heading': ({ line }: Line) =>
    `No heading in line ${line} is that of the person's own address. Head that column "Work email".`,
  roster_overtaken:
    'One of these addresses was taken while the roster was loading. Load it again to finish.',
  encoding_assumed:
    'This file is not UTF-8, so it was read as Western European. If accents look wrong, save it as CSV UTF-8.',
  job_titles: ({ text }: Cell) =>
    `The column "${text}" holds job titles, so it is ignored. A role is member, manager or admin.`,

  // Why a row is skipped
  no_identity: 'There is neither an employee number nor an e-mail address',
  no_name: 'Someone new needs a name',
  extra_cells:
    'This row has more cells than there are headings. Look for a comma or semicolon inside a cell.',
  'invalid_name.cell': ({ text }: Cell) => `"${text}" cannot be a name`,
  'invalid_number.cell': ({ text }: Cell) =>
    `"${text}" cannot be an employee number`,
  'invalid_number.rounded': ({ text }: Cell) =>
    `A spreadsheet has turned the employee number into "${text}". Format that column as text.`,
  'duplicate.same': ({ line }: Line) => `The same person as in row ${line}`,
  'duplicate.number': ({ line }: Line) =>
    `Row ${line} has the same employee number, but another name or address`,
  'duplicate.address': ({ line }: Line) =>
    `Row ${line} has the same address, but another name`,
  two_accounts: (values: { byNumber: string; byAddress: string }) =>
    `The number is that of ${values.byNumber}, but the address is that of another account, ${values.byAddress}`,
  'someone_else.number': ({ name }: Named) =>
    `This number is that of ${name}, whose account is in use. If it is the same person, correct the name in People. If not, change their number there.`,
  'someone_else.name': ({ name }: Named) =>
    `This address is that of ${name}, who has points. If it is the same person, correct the name in People.`,
  same_name: ({ name, text }: Named & Cell) =>
    `${name} already has an account (${text}) that is not in this roster. If it is the same person, first give it this number or address in People.`,
  has_left: ({ text }: Cell) => `Their status is "${text}"`,
  'someone_else.address': ({ name }: Named) =>
    `This address is that of ${name}, who has another employee number`,
  'deactivated.row': 'They are deactivated. Reactivate them in People.',

  // Why a cell is not used
  invalid_address: ({ text }: Cell) =>
    `"${text}" is not an address like name@company.com`,
  shared_address: ({ text }: Cell) =>
    `Several people have ${text}, so it is not used`,
  address_kept: ({ text }: Cell) =>
    `Their account is in use, so its address is not changed to ${text}. Change it in People if that is right.`,
  zeros_kept: ({ text }: Cell) =>
    `The file has ${text}. The number keeps its leading zeros.`,
  invalid_team: ({ text }: Cell) => `"${text}" cannot be the name of a team`,
  unknown_role: ({ text }: Cell) =>
    `"${text}" is not member, manager or admin, so it is not used as their role`,
  own_role: 'A roster does not change your own role',
  unknown_language: ({ text }: Cell) =>
    `"${text}" is not a language that the app speaks`,
  language_kept: 'They have signed in, so their language stays their choice',
};

interface Change {
  from: string | null;
  to: string | null;
}

export const rosterLog = {
  'log.personAdded': (values: Account & { role: Role }) =>
    `Added ${account(values)} as ${values.role}`,
  'log.invitationSent': (values: Account) => `Invited ${account(values)}`,
  'log.rosterLoaded': (values: { created: number; updated: number }) =>
    `Loaded rows of a roster: ${values.created} added, ${values.updated} updated`,
  'log.rosterInvited': ({ count }: { count: number }) =>
    `Sent ${count === 1 ? '1 invitation' : `${count} invitations`} to people from a roster`,
  'log.nameCorrected': (values: Account & { to: string }) =>
    `Changed the name of ${account(values)} to ${values.to}`,
  'log.numberChanged': ({ name, from, to }: Change & { name: string }) =>
    `Changed the employee number of ${name} from ${from ?? 'none'} to ${to ?? 'none'}`,
  'log.addressChanged': (values: Change & { name: string; points: number }) =>
    `Changed the address of ${values.name} from ${values.from ?? 'none'} to ${values.to ?? 'none'}${values.points > 0 ? `, with their balance of ${values.points}` : ''}`,
};
