import { isDeepStrictEqual } from 'node:util';
import {
  DEFAULT_POINT_RULES,
  type PointRules,
  type PointRulesChangeBody,
} from '@frontline/core';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import {
  type CallerScope,
  type Scope,
  transact,
} from '../../platform/scope.ts';
import { recordAdminAction } from '../audit/recordAdminAction.ts';
import { checkedChange } from '../../platform/http/conflicts.ts';
import { lockOrganization } from '../../platform/lockOrganization.ts';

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
  body: PointRulesChangeBody,
): Promise<PointRules> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const before = await getPointRules(tx);
    const rules = { ...before, ...checkedChange(before, body) };
    if (isDeepStrictEqual(rules, before)) return rules;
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
    tx.publish({ type: 'organizationChanged' });
    return rules;
  });
}
