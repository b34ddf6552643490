import type { Organization, OrganizationChangeBody } from '@frontline/core';
import { type CallerScope, transact } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import { getOrganization } from '../../directory/organizations.ts';
import { lockOrganization } from '../../../platform/lockOrganization.ts';
import { checkedChange } from '../../../platform/http/conflicts.ts';

const SETTINGS = [
  'currency',
  'hourlyCost',
  'stallDays',
  'paidIdeasPerDay',
  'paidVotesPerDay',
] as const;

export function changeOrganization(
  scope: CallerScope,
  body: OrganizationChangeBody,
): Promise<Organization> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const before = await getOrganization(tx);
    const change = checkedChange(before, body);
    const after = { ...before, ...change };
    const changed = SETTINGS.filter(
      (setting) => after[setting] !== before[setting],
    );
    if (changed.length === 0) return before;

    await tx.db
      .updateTable('organizations')
      .set(change)
      .where('id', '=', tx.orgId)
      .execute();
    for (const setting of changed)
      await recordAdminAction(tx, 'log.settingChanged', {
        setting,
        from: before[setting],
        to: after[setting],
      });
    tx.publish({ type: 'organizationChanged' });
    return after;
  });
}
