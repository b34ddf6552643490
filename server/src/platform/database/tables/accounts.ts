import type { Language, NotificationSettings, Role } from '@frontline/core';
import type { AdminLogKey } from '@frontline/core/catalog';
import type { ColumnType, Generated } from 'kysely';

/** Milliseconds since 1970, written as JSON. */
type Moments = ColumnType<number[], never, string>;

export interface AccountTables {
  organizations: {
    id: string;
    name: string;
    currency: string;
    hourlyCost: number;
    stallDays: Generated<number>;
    paidIdeasPerDay: Generated<number>;
    paidVotesPerDay: Generated<number>;
    createdAt: string;
  };
  organization_domains: { domain: string; orgId: string };
  users: {
    orgId: string;
    id: string;
    /** Null for someone who has only an employee number. An admin has one. */
    email: string | null;
    /** Unique in the organization, whatever its case. */
    employeeNumber: string | null;
    /** The name before the person or an admin first changed it. A roster that still has it leaves the change alone. */
    nameBeforeEdit: string | null;
    /** Null follows the device. */
    locale: Language | null;
    addressReleased: Generated<boolean>;
    displayName: string;
    /** `foldText(displayName)` */
    searchName: string;
    avatarKey: string | null;
    role: Role;
    active: Generated<boolean>;
    /** Kept by the ledger's trigger. */
    pointBalance: ColumnType<number, never, never>;
    notificationSettings: ColumnType<
      NotificationSettings,
      string | undefined,
      string
    >;
    firstSignedInAt: string | null;
    /** Where their last mailed code went. A card proves no address. */
    provedEmail: string | null;
    inviteRequestId: string | null;
    invitationRefused: Generated<boolean>;
    /** A roster gave them their address, and nothing has been mailed to it yet. */
    invitationUnsent: Generated<boolean>;
    invitationResentAt: string | null;
    withdrawn: Generated<boolean>;
    createdAt: string;
  };
  teams: {
    orgId: string;
    id: string;
    name: string;
    isGeneral: Generated<boolean>;
  };
  team_members: {
    orgId: string;
    teamId: string;
    userId: string;
  };
  sessions: {
    tokenHash: string;
    orgId: string;
    userId: string;
    maxRole: Generated<Role>;
    sharedDeviceId: string | null;
    createdAt: string;
    expiresAt: string;
  };
  passkeys: {
    id: string;
    orgId: string;
    userId: string;
    publicKey: string;
    maxRole: Generated<Role>;
    counter: number;
    credentialId: string;
    createdAt: string;
    lastUsedAt: string | null;
  };
  admin_actions: {
    orgId: string;
    position: Generated<number>;
    id: string;
    actorId: string;
    /** As it was then. */
    actorName: string;
    /** Null where the entry has a `summary` instead. */
    code: AdminLogKey | null;
    details: ColumnType<object | null, string | undefined, never>;
    /** The English sentence of an entry that was written without a code. */
    summary: string | null;
    createdAt: string;
  };
  sign_in_codes: {
    email: string;
    codeHash: string | null;
    codeExpiresAt: string | null;
    pendingSeed: string | null;
    pendingExpiresAt: string | null;
    joiningOrgId: string | null;
    wrongTries: Generated<number>;
    sentAt: Moments;
    failedAt: Moments;
    updatedAt: string;
  };
  passkey_challenges: {
    challenge: string;
    userId: string | null;
    expiresAt: string;
  };
  access_requests: {
    id: string;
    email: string;
    orgName: string;
    contact: string;
    hasSendersId: Generated<boolean>;
    dismissed: Generated<boolean>;
    createdAt: string;
  };
}
