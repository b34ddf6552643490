import { TEXT_LIMITS } from '@frontline/core';
import { sql } from 'kysely';

export function domainOf(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}

/** A name to start with: `ana.lima+l2@acme.test` is Ana Lima. */
export function nameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._]+/g) ?? [email];
  return words
    .join(' ')
    .replace(/(?<![\p{L}\p{M}\d])\p{Ll}/gu, (initial) => initial.toUpperCase())
    .slice(0, TEXT_LIMITS.name);
}

/** Belongs in every look-up by address. A literal, so that the partial index applies. */
export const holdsAddress = sql<boolean>`not "addressReleased"`;
