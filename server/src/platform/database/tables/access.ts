import type { Role } from '@frontline/core';
import type { ColumnType } from 'kysely';

export interface AccessTables {
  shared_devices: {
    orgId: string;
    id: string;
    name: string;
    tokenHash: string;
    enrolledBy: string;
    createdAt: string;
    lastUsedAt: string | null;
    revokedAt: string | null;
  };
  sign_in_cards: {
    orgId: string;
    userId: string;
    /** Printed by an admin, or shown in the person's own Profile. */
    kind: 'printed' | 'shown';
    codeHash: string;
    maxRole: Role;
    expiresAt: string;
    /** Of the `id` of the request that used it, which alone may use it again. */
    attemptHash: string | null;
    /** The session that it gave. Null while it is unused. */
    sessionHash: string | null;
  };
  pins: {
    orgId: string;
    userId: string;
    hash: string;
    /** It goes back to one that was set without a card, as the finder of a phone could. */
    setOnOwnDevice: boolean;
  };
  pin_tries: {
    orgId: string;
    /** A person's id, a device's, or the hash of a number that is nobody's. */
    subject: string;
    /** Milliseconds since 1970, written as JSON. */
    failedAt: ColumnType<number[], never, string>;
    updatedAt: string;
  };
}
