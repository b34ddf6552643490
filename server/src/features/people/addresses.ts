import { TEXT_LIMITS } from '@frontline/core';

export function domainOf(email: string): string {
  return email.slice(email.indexOf('@') + 1);
}

/** A name to start with: `ana.lima+l2@acme.test` is Ana Lima. */
export function nameFromAddress(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[^._]+/g) ?? [email];
  return words
    .join(' ')
    .replace(/\b[a-z]/g, (initial) => initial.toUpperCase())
    .slice(0, TEXT_LIMITS.name);
}
