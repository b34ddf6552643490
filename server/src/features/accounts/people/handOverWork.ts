import type { Write } from '../../../platform/scope.ts';
import { forwardJoinRequests } from '../../cycle/joinRequests.ts';
import { unassignAllTasks } from '../../tasks/waiting.ts';

/** Call it once these people are deactivated, so that nothing goes on waiting for them. */
export async function handOverWork(
  tx: Write,
  userIds: string[],
): Promise<void> {
  for (const userId of userIds) {
    await unassignAllTasks(tx, userId);
    await forwardJoinRequests(tx, userId);
  }
}
