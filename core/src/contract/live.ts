import type { InboxKind } from './inbox.ts';

/** Enough to word a notice and open its place. */
export interface Notice {
  kind: InboxKind;
  ideaId: string | null;
  orderId?: string | null;
  /** The idea's title, or the reward's name. */
  title: string;
  actorName: string | null;
}

/**
 * GET /events streams these as the JSON data of unnamed server-sent events. They say what
 * changed, not how. Each connection starts with `resync`: anything may have changed before it.
 */
export type LiveEvent =
  | { type: 'resync' }
  | {
      type: 'idea';
      ideaId: string;
      teamId: string;
      change: 'idea' | 'comments' | 'tasks' | 'media' | 'readings' | 'deleted';
      /** Only its own people hear of it, so it is the listener's whatever its team. */
      isPrivate?: true;
    }
  | { type: 'inbox'; notice?: Notice }
  /** The balance, its history or an order. */
  | { type: 'points' }
  /** The catalog, or the admins' list of orders. */
  | { type: 'rewards' }
  /** The listener's profile, role, teams, sessions, passkeys or organization. */
  | { type: 'me' }
  /** The listener has opened this idea, maybe on another device. */
  | { type: 'seen'; ideaId: string }
  /** These people are new, or their name, photo, role, teams or state changed. */
  | { type: 'people'; userIds: string[] }
  /** The settings, point rules or teams. */
  | { type: 'organization' }
  /** What only admins see: their log, the accounts and the orders. */
  | { type: 'admin' };

export interface IdeaPlace {
  id: string;
  focus?: 'comments' | 'tasks' | 'people';
}

const PANELS: Partial<Record<InboxKind, IdeaPlace['focus']>> = {
  commented: 'comments',
  mentioned: 'comments',
  task_assigned: 'tasks',
  task_taken: 'tasks',
  task_done: 'tasks',
  task_declined: 'tasks',
  task_withdrawn: 'tasks',
  join_requested: 'people',
};

export type NoticePlace =
  | ({ type: 'idea' } & IdeaPlace)
  | { type: 'order' | 'orderToSettle'; id: string }
  | { type: 'score' | 'reports' | 'profile' };

/** Where a notice leads, in the app and from a mail. */
export function placeOfNotice({
  kind,
  ideaId,
  orderId,
}: Pick<Notice, 'kind' | 'ideaId' | 'orderId'>): NoticePlace {
  if (kind === 'reported') return { type: 'reports' };
  if (['card_made', 'signed_out', 'address_changed'].includes(kind))
    return { type: 'profile' };
  if (ideaId) return { type: 'idea', id: ideaId, focus: PANELS[kind] };
  if (!orderId) return { type: 'score' };
  return {
    type: kind === 'order_placed' ? 'orderToSettle' : 'order',
    id: orderId,
  };
}
