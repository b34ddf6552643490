import { DEFAULT_POINT_RULES, type PointRules } from '@frontline/core';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import {
  type CallerScope,
  type Scope,
  transact,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';

const selectRules = prepare((db, params: Params<{ orgId: string }>) =>
  db
    .selectFrom('point_rules')
    .select(['reason', 'amount'])
    .where('orgId', '=', params.orgId),
);

export async function getPointRules({ db, orgId }: Scope): Promise<PointRules> {
  const rules = { ...DEFAULT_POINT_RULES };
  for (const { reason, amount } of await selectRules(db, { orgId }))
    rules[reason] = amount;
  return rules;
}

/** Applies to what happens from now on. Nothing already paid changes. */
export function setPointRules(
  scope: CallerScope,
  rules: PointRules,
): Promise<PointRules> {
  return transact(scope, async (tx) => {
    const reasons = Object.keys(rules) as (keyof PointRules)[];
    await tx.db
      .insertInto('point_rules')
      .values(
        reasons.map((reason) => ({
          orgId: tx.orgId,
          reason,
          amount: rules[reason],
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'reason'])
          .doUpdateSet((eb) => ({ amount: eb.ref('excluded.amount') })),
      )
      .execute();
    await recordAdminAction(tx, 'log.pointRulesSet', {
      step: rules.step_advanced,
      vote: rules.verified_peer,
      finish: rules.completed,
    });
    return rules;
  });
}
