import { foldText, phrase } from '@frontline/core';
import { nameFromAddress } from '../../directory/addresses.ts';
import { numberKey, type Entry } from './entries.ts';
import type { Note } from './layout.ts';
import type { Member } from './queries.ts';

export interface Match {
  /** Whom the row is about. With a fault, whom it may be about. */
  members: Member[];
  fault?: Note;
}

export const withoutZeros = (number: string): string =>
  numberKey(number).replace(/^0+(?=\d+$)/, '');

const wordsOf = (name: string): string[] =>
  foldText(name).match(/\p{L}+/gu) ?? [];

/** After a marriage or a correction, some word of a name stays. */
function couldBe({ displayName }: Entry, member: Member): boolean {
  const { email } = member;
  if (!displayName || (email && member.displayName === nameFromAddress(email)))
    return true;
  const known = wordsOf(member.displayName);
  return wordsOf(displayName).some((word) => known.includes(word));
}

/** Finds a row's account by its number, and else by its address. `listed` has the roster's numbers. */
export function matcher(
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
        (member) => !listed.has(keyOf(member)) && couldBe(entry, member),
      )
    );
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

    const name = member.displayName;
    let fault: Note | undefined;
    if (!member.active) fault = phrase('deactivated.row');
    // A number that was given out again must not bring its last holder's points.
    else if (!byAddress && member.pointBalance > 0 && !couldBe(entry, member))
      fault = phrase('someone_else.number', { name });
    else if (
      !byNumber &&
      number &&
      member.employeeNumber &&
      (listed.has(keyOf(member)) || !couldBe(entry, member))
    )
      fault = phrase('someone_else.address', { name });
    return { members: [member], fault };
  };
}
