import type { Organization, OrganizationChangeBody } from '@frontline/core';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import {
  getOrganization,
  lockOrganization,
} from '../../directory/organizations.ts';

const SETTINGS = [
  ['currency', 'the currency'],
  ['hourlyCost', 'the hourly cost'],
  ['stallDays', 'the days until an idea stands still'],
] as const;

export function changeOrganization(
  scope: CallerScope,
  change: OrganizationChangeBody,
): Promise<Organization> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const before = await getOrganization(tx);
    const after = { ...before, ...change };
    const changed = SETTINGS.filter(([key]) => after[key] !== before[key]);
    if (changed.length === 0) return before;

    await tx.db
      .updateTable('organizations')
      .set(change)
      .where('id', '=', tx.orgId)
      .execute();
    for (const [key, label] of changed)
      await recordAdminAction(
        tx,
        `Changed ${label} from ${before[key]} to ${after[key]}`,
      );
    tx.publish({ type: 'me' });
    return after;
  });
}
