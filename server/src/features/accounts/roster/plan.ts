import { isDeepStrictEqual } from 'node:util';
import {
  phrase,
  type Role,
  type RosterItem,
  type RosterPerson,
} from '@frontline/core';
import { nameFromAddress } from '../../directory/addresses.ts';
import { teamKey } from './cells.ts';
import { numberKey, type Entry } from './entries.ts';
import type { Note } from './layout.ts';
import { matchRows, withoutZeros, type Match } from './match.ts';
import type { Member, NamedTeam } from './queries.ts';

export type Planned = RosterPerson & { displayName: string; role: Role };

/** What one row does. */
export interface Step {
  entry: Entry;
  outcome: RosterItem['outcome'];
  /** The person after it. A skipped row has none. */
  person?: Planned;
  /** Their account before it. */
  member?: Member;
  userId?: string;
  before: Partial<RosterPerson>;
  notes: Note[];
}

export interface Circumstances {
  callerId: string;
  /** Every number in the roster, by `numberKey`. */
  listed: Set<string>;
  foreignAddresses: Set<string>;
}

/** A name that was corrected here stays until HR changes theirs, and an empty surname takes none away. */
function chooseName(
  { displayName }: Entry,
  member: Member | undefined,
): string | undefined {
  const held = member?.displayName;
  return !displayName ||
    displayName === member?.nameBeforeEdit ||
    held?.startsWith(`${displayName} `)
    ? held
    : displayName;
}

function chooseAddress(
  { email }: Entry,
  member: Member | undefined,
  { foreignAddresses }: Circumstances,
  notes: Note[],
): string | null {
  const held = member?.email ?? null;
  if (!email || email === held) return held;
  if (foreignAddresses.has(email))
    notes.push(phrase('address_taken.domain', { email }));
  // Whoever reads the new mailbox gets the account, and a sheet is easily sorted wrong.
  else if (member && (member.pointBalance > 0 || (member.hasSignedIn && held)))
    notes.push(phrase('address_kept', { text: email }));
  else return email;
  return held;
}

function chooseNumber(
  { employeeNumber: text }: Entry,
  member: Member | undefined,
  notes: Note[],
): string | null {
  const held = member?.employeeNumber ?? null;
  if (!text || !held) return text ?? held;
  if (withoutZeros(text) !== withoutZeros(held) || text.length > held.length)
    return text;
  if (text.length < held.length) notes.push(phrase('zeros_kept', { text }));
  return held;
}

/** The caller is an admin and stays one, so no roster leaves an organization without. */
function chooseRole(
  { role }: Entry,
  member: Member | undefined,
  email: string | null,
  { callerId }: Circumstances,
  notes: Note[],
): Role {
  const held = member?.role ?? 'member';
  if (!role || role === held) return held;
  if (member?.id === callerId) notes.push(phrase('own_role'));
  else if (role === 'admin' && !email)
    notes.push(phrase('admin_needs_address'));
  else return role;
  return held;
}

function chooseLanguage(
  { locale }: Entry,
  member: Member | undefined,
  notes: Note[],
): Planned['locale'] {
  const held = member?.locale ?? null;
  if (!locale || locale === held) return held;
  if (!member?.hasSignedIn || !held) return locale;
  notes.push(phrase('language_kept'));
  return held;
}

/** Decides each row, and changes nothing. An empty cell leaves what the account has. */
export function planRows(
  entries: Entry[],
  members: Member[],
  teams: NamedTeam[],
  circumstances: Circumstances,
): { steps: Step[]; named: Set<string> } {
  const teamNames = new Map(teams.map(({ id, name }) => [id, name]));
  const general = teams.flatMap(({ name, isGeneral }) =>
    isGeneral ? name : [],
  );
  // A team is spelled as it was first.
  const spellings = new Map(teams.map(({ name }) => [teamKey(name), name]));
  const named = new Set<string>();
  const lineOf = new Map<string, number>();

  function spelled(name: string): string {
    const key = teamKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key) ?? name;
  }

  function planRow(row: Match & { entry: Entry }): Step {
    const { entry, members: found, fault, note } = row;
    const notes = note ? [note, ...entry.notes] : [...entry.notes];
    const skip = (...why: Note[]): Step => ({
      entry,
      outcome: 'skipped',
      before: {},
      notes: why,
    });
    for (const { id } of found) named.add(id);
    const refused = entry.fault ?? fault;
    if (refused) return skip(refused);
    const [member] = found;
    const line = member && lineOf.get(member.id);
    if (line) return skip(phrase('duplicate.same', { line }));
    if (member) lineOf.set(member.id, entry.line);

    const email = chooseAddress(entry, member, circumstances, notes);
    const employeeNumber = chooseNumber(entry, member, notes);
    if (!email && !employeeNumber) return skip(...notes);
    const displayName =
      chooseName(entry, member) ?? (email && nameFromAddress(email));
    if (!displayName) return skip(phrase('no_name'));

    const heldTeams =
      member?.teamIds.flatMap((id) => teamNames.get(id) ?? []).sort() ??
      general;
    const listedTeams = [...new Set(entry.teams.map(spelled))].sort();
    const person: Planned = {
      displayName,
      employeeNumber,
      email,
      // Teams that an admin added stay, until the roster moves the person.
      teams: listedTeams.every((name) => heldTeams.includes(name))
        ? heldTeams
        : listedTeams,
      role: chooseRole(entry, member, email, circumstances, notes),
      locale: chooseLanguage(entry, member, notes),
    };
    if (!member)
      return { entry, outcome: 'created', person, before: {}, notes };

    const held = { ...member, teams: heldTeams };
    const changed = (Object.keys(person) as (keyof Planned)[]).filter(
      (field) => !isDeepStrictEqual(held[field], person[field]),
    );
    return {
      entry,
      outcome: changed.length > 0 ? 'updated' : 'unchanged',
      person,
      member,
      userId: member.id,
      before: Object.fromEntries(changed.map((field) => [field, held[field]])),
      notes,
    };
  }

  const rows = matchRows(entries, members, circumstances.listed);
  return { steps: rows.map(planRow), named };
}

export function numbersIn(entries: Entry[]): string[] {
  return entries.flatMap(({ employeeNumber, hasLeft }) =>
    employeeNumber && !hasLeft ? numberKey(employeeNumber) : [],
  );
}

export function findNewTeams(steps: Step[], teams: NamedTeam[]): string[] {
  const names = new Set(steps.flatMap(({ person }) => person?.teams ?? []));
  for (const { name } of teams) names.delete(name);
  return [...names];
}
