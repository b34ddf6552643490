import { foldText } from '@frontline/core';
import { nameFromAddress } from '../../directory/addresses.ts';
import type { Member } from './queries.ts';

const PARTICLE =
  /^(de|del|la|las|los|da|dos|van|von|der|al|el|jr|sr|\p{sc=Latin})$/u;

const wordsOf = (name: string): string[] =>
  (foldText(name).match(/\p{L}+/gu) ?? []).filter(
    (word) => !PARTICLE.test(word),
  );

/** The same for "LIMA, ANA" and "Ana M. Lima". */
export const nameKey = (name: string): string =>
  wordsOf(name).sort().join(' ') || foldText(name);

const namesOf = ({ displayName, nameBeforeEdit }: Member) =>
  nameBeforeEdit ? [displayName, nameBeforeEdit] : [displayName];

export const nameKeysOf = (member: Member): string[] => [
  ...new Set(namesOf(member).map(nameKey)),
];

/** One name has all of the other, as "Ana Lima Souza" has "Ana Lima". */
export function isSameName(name: string, member: Member): boolean {
  const words = nameKey(name).split(' ');
  return nameKeysOf(member).some((key) => {
    const known = key.split(' ');
    return (
      words.every((word) => known.includes(word)) ||
      known.every((word) => words.includes(word))
    );
  });
}

/** After a marriage or a correction, some word of a name stays. */
export function sharesName(name: string, member: Member): boolean {
  const known = namesOf(member).flatMap(wordsOf);
  return (
    isSameName(name, member) ||
    wordsOf(name).some((word) => known.includes(word))
  );
}

/** "Alima", made from alima@acme.test, says nothing of who they are. "Ana Lima" does. */
export function isUnnamed(member: Member): boolean {
  const made = member.email && nameFromAddress(member.email);
  return namesOf(member).some(
    (name) => name === made && wordsOf(name).length < 2,
  );
}
