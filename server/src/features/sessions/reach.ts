import { roleSchema, type Role } from '@frontline/core';
import type { Caller } from '../../platform/scope.ts';

/** How far a sign-in goes. Whatever is made from it, a passkey or another sign-in, goes no further. */
export interface Reach {
  maxRole: Role;
  sharedDeviceId: string | null;
}

/** Of a mailed code. */
export const FULL_REACH: Reach = { maxRole: 'admin', sharedDeviceId: null };

/** An admin has held every printed card, so none may act as another admin. */
export const MAX_ROLE_OF_CARD: Role = 'manager';

/** Six digits that are typed in front of colleagues give no say over them. */
export function reachOnSharedDevice(sharedDeviceId: string): Reach {
  return { maxRole: 'member', sharedDeviceId };
}

export function maxRoleOf({ maxRole = 'member' }: Caller): Role {
  return maxRole;
}

export function cappedRole(role: Role, maxRole: Role): Role {
  const ranks = roleSchema.options;
  return ranks.indexOf(role) > ranks.indexOf(maxRole) ? maxRole : role;
}
