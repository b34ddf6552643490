import type {
  CycleStep,
  PointEntry,
  PointRules,
  Redemption,
  Reward,
} from '@frontline/core';
import type { Generated } from 'kysely';

export interface PointTables {
  point_rules: { orgId: string; reason: keyof PointRules; amount: number };
  point_entries: {
    orgId: string;
    id: string;
    userId: string;
    amount: number;
    reason: PointEntry['reason'];
    ideaId: string | null;
    step: CycleStep | null;
    /** Which share of a payout, or which of a person's paid votes on the idea, from 0. */
    ordinal: number | null;
    redemptionId: string | null;
    /** An adjustment's reason, and the admin who made it. */
    note: string | null;
    adjustedBy: string | null;
    createdAt: string;
  };
  rewards: Reward;
  redemptions: Redemption & {
    orgId: string;
    settledBy: string | null;
    /** The reward's when it was ordered. */
    cashValue: number | null;
    /** False where the stock was unlimited. */
    tookStock: Generated<boolean>;
  };
}
