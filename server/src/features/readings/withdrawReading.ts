import { refusal } from '../../platform/http/errors.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { lookUpPeople } from '../directory/people.ts';
import { announce } from '../idea/activity.ts';
import { lockIdea } from '../idea/lock.ts';
import { removeForGood } from '../idea/removals.ts';
import { updateIdea } from '../idea/row.ts';
import { findReading, readingRowsOf, whyNotWithdraw } from './queries.ts';

export async function withdrawReading(
  scope: CallerScope,
  id: string,
): Promise<void> {
  const wasThere = await removeForGood(scope, id, findReading, async (tx) => {
    const found = await findReading(tx, id);
    const idea = found && (await lockIdea(tx, found.ideaId));
    const rows = idea ? await readingRowsOf(tx, idea) : [];
    const row = rows.find((reading) => reading.id === id);
    if (!idea || !row) throw refusal('not_found.reading');
    const people = await lookUpPeople(tx, [row.takerId]);
    const reason = whyNotWithdraw(tx, idea, row, people);
    if (reason) throw refusal(reason);

    await tx.db
      .deleteFrom('readings')
      .where('orgId', '=', tx.orgId)
      .where('id', '=', id)
      .execute();
    await updateIdea(tx, idea.id, { readingCount: rows.length - 1 });
    announce(tx, idea, 'readings');
  });
  if (!wasThere) throw refusal('not_found.reading');
}
