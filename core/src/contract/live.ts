import type { InboxKind } from './inbox.ts';

/** Enough to word a notice and open its place. */
export interface Notice {
  kind: InboxKind;
  ideaId: string | null;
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
      change: 'idea' | 'comments' | 'tasks' | 'media' | 'deleted';
    }
  | { type: 'inbox'; notice?: Notice }
  /** The balance, its history or an order. */
  | { type: 'points' }
  /** The catalog, or the admins' list of orders. */
  | { type: 'rewards' }
  /** The profile, role, teams, sessions or organization. */
  | { type: 'me' };

export interface IdeaPlace {
  id: string;
  focus?: 'comments' | 'tasks' | 'people';
}

const PANELS: Partial<Record<InboxKind, IdeaPlace['focus']>> = {
  commented: 'comments',
  mentioned: 'comments',
  task_assigned: 'tasks',
  join_requested: 'people',
};

/** Where a notice leads, in the app and from a mail. Null means Score & rewards. */
export function placeOfNotice({
  kind,
  ideaId,
}: Pick<Notice, 'kind' | 'ideaId'>): IdeaPlace | null {
  return ideaId === null ? null : { id: ideaId, focus: PANELS[kind] };
}
