import type { NotificationSettings, Role } from '@frontline/core';
import type { ColumnType, Generated } from 'kysely';

export interface AccountTables {
  organizations: {
    id: string;
    name: string;
    currency: string;
    hourlyCost: number;
    stallDays: Generated<number>;
    createdAt: string;
  };
  organization_domains: { domain: string; orgId: string };
  users: {
    orgId: string;
    id: string;
    email: string;
    displayName: string;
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
    isManager: Generated<boolean>;
  };
  sessions: {
    tokenHash: string;
    orgId: string;
    userId: string;
    createdAt: string;
    expiresAt: string;
  };
}
