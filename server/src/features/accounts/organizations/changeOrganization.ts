import type { Organization, OrganizationChangeBody } from '@frontline/core';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { recordAdminAction } from '../../audit/recordAdminAction.ts';
import {
  getOrganization,
  lockOrganization,
} from '../../directory/organizations.ts';

const SETTINGS = ['currency', 'hourlyCost', 'stallDays'] as const;

export function changeOrganization(
  scope: CallerScope,
  change: OrganizationChangeBody,
): Promise<Organization> {
  return transact(scope, async (tx) => {
    await lockOrganization(tx);
    const before = await getOrganization(tx);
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
    tx.publish({ type: 'me' });
    return after;
  });
}
