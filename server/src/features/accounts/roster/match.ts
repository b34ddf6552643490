import { phrase } from '@frontline/core';
import { numberKey, type Entry } from './entries.ts';
import type { Note } from './layout.ts';
import {
  isSameName,
  isUnnamed,
  nameKey,
  nameKeysOf,
  sharesName,
} from './names.ts';
import type { Member } from './queries.ts';

export interface Match {
  /** Whom the row is about. With a fault, whom it may be about. */
  members: Member[];
  fault?: Note;
  note?: Note;
}

export const withoutZeros = (number: string): string =>
  numberKey(number).replace(/^0+(?=\d+$)/, '');

export const isInUse = (member: Member): boolean =>
  member.hasSignedIn || member.pointBalance > 0;

/** Where points are at stake a shared surname is not enough, since relatives work together. */
function fitsNumber({ displayName }: Entry, member: Member): boolean {
  const fits = member.pointBalance > 0 ? isSameName : sharesName;
  return !displayName || fits(displayName, member);
}

function fitsAddress({ displayName }: Entry, member: Member): boolean {
  return !displayName || isUnnamed(member) || sharesName(displayName, member);
}

/** Finds a row's account by its number, and else by its address. `listed` has the roster's numbers. */
function matcher(
  members: Member[],
  listed: Set<string>,
): (entry: Entry) => Match {
  const numbered = Map.groupBy(members, ({ employeeNumber }) =>
    withoutZeros(employeeNumber ?? ''),
  );
  const addressed = new Map(
    members.flatMap((member) =>
      member.email && !member.addressReleased ? [[member.email, member]] : [],
    ),
  );
  const keyOf = (member: Member) => numberKey(member.employeeNumber ?? '');

  function findByNumber(entry: Entry, number: string): Member | undefined {
    const alike = numbered.get(withoutZeros(number)) ?? [];
    return (
      alike.find((member) => keyOf(member) === numberKey(number)) ??
      // Opening a CSV in a spreadsheet and saving it turns 0042 into 42.
      alike.find(
        (member) =>
          !listed.has(keyOf(member)) &&
          (isInUse(member) || fitsNumber(entry, member)),
      )
    );
  }

  /** A number that was given out again must not bring its last holder's ideas and points. */
  function doubtNumber(entry: Entry, member: Member): Note | undefined {
    return isInUse(member) && !fitsNumber(entry, member)
      ? phrase('someone_else.number', { name: member.displayName })
      : undefined;
  }

  /** Nor must an address that slid into another row. */
  function doubtAddress(entry: Entry, member: Member): Note | undefined {
    const name = member.displayName;
    const fits = fitsAddress(entry, member);
    const isRenumbered = entry.employeeNumber && member.employeeNumber;
    if (isRenumbered && (listed.has(keyOf(member)) || !fits))
      return phrase('someone_else.address', { name });
    return member.pointBalance > 0 && !fits
      ? phrase('someone_else.name', { name })
      : undefined;
  }

  return (entry) => {
    const { employeeNumber: number, email } = entry;
    const byNumber = number ? findByNumber(entry, number) : undefined;
    const byAddress = email ? addressed.get(email) : undefined;
    if (byNumber && byAddress && byNumber !== byAddress)
      return {
        members: [byNumber, byAddress],
        fault: phrase('two_accounts', {
          byNumber: byNumber.displayName,
          byAddress: byAddress.displayName,
        }),
      };
    const member = byNumber ?? byAddress;
    if (!member) return { members: [] };

    let fault: Note | undefined;
    if (!byAddress) fault = doubtNumber(entry, member);
    if (!byNumber) fault = doubtAddress(entry, member);
    if (!member.active) fault ??= phrase('deactivated.row');
    return { members: [member], fault };
  };
}

/** A second account would part someone from their points, so a row is skipped if nothing tells the two apart. */
function doubtNewcomer(entry: Entry, namesake: Member): Match {
  const { displayName: name, employeeNumber, email } = namesake;
  const note = phrase('same_name', {
    name,
    text: employeeNumber ?? email ?? '',
  });
  const differs =
    (employeeNumber && entry.employeeNumber) || (email && entry.email);
  return differs || !isInUse(namesake)
    ? { members: [], note }
    : { members: [namesake], fault: note };
}

/** Each row with its account. The row of someone who has left has none, so that they count as missing. */
export function matchRows(
  entries: Entry[],
  members: Member[],
  listed: Set<string>,
): (Match & { entry: Entry })[] {
  const match = matcher(members, listed);
  const rows = entries.map((entry) => ({
    entry,
    ...(entry.hasLeft ? { members: [] } : match(entry)),
  }));
  const found = new Set(rows.flatMap((row) => row.members));
  const unlisted = new Map(
    members
      .filter((member) => member.active && !found.has(member))
      .flatMap((member) => nameKeysOf(member).map((key) => [key, member])),
  );
  return rows.map(({ entry, ...row }) => {
    const isNew = row.members.length === 0 && !entry.fault;
    const namesake =
      isNew && entry.displayName && unlisted.get(nameKey(entry.displayName));
    return { entry, ...(namesake ? doubtNewcomer(entry, namesake) : row) };
  });
}
