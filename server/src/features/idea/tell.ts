import type { InboxKind } from '@frontline/core';
import type { Caller, Write } from '../../platform/scope.ts';
import { notify, type Notification } from '../inbox/notify.ts';
import type { IdeaHead } from './queries.ts';

/** Tells people what the caller, or with none the server, did to an idea. Nobody hears of a draft. */
export async function tell(
  tx: Write & { caller?: Caller },
  idea: IdeaHead,
  kind: InboxKind,
  recipientIds: string[],
  more: Pick<Notification, 'detail' | 'commentId' | 'points'> = {},
): Promise<void> {
  if (idea.step === 'draft') return;
  await notify(tx, {
    kind,
    recipientIds,
    actorId: tx.caller?.id ?? null,
    ideaId: idea.id,
    title: idea.title,
    ...more,
  });
}
