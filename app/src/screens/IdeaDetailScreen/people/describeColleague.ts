import { isolated, type Colleague } from '@frontline/core';
import { t } from 'i18next';

/** What tells a colleague from a namesake, and whether anyone is there to read a notice. */
export function describeColleague(
  { teamNames, email, employeeNumber, hasSignedIn }: Colleague,
  where: string = teamNames.map(isolated).join(', '),
): string {
  return [
    !hasSignedIn && t('people.neverSignedIn'),
    where,
    email ?? employeeNumber,
  ]
    .filter(Boolean)
    .join(' · ');
}
