import type { InboxKind, Reaction } from '@frontline/core';
import type { Generated } from 'kysely';

export interface CollaborationTables {
  comments: {
    orgId: string;
    id: string;
    ideaId: string;
    authorId: string;
    text: string;
    mentionIds: Generated<string[]>;
    removedReason: string | null;
    createdAt: string;
    editedAt: string | null;
    /** The emptied row stays, so that a late replay of the post cannot bring it back. */
    deleted: Generated<boolean>;
  };
  comment_reactions: {
    orgId: string;
    commentId: string;
    emoji: Reaction;
    userId: string;
  };
  tasks: {
    orgId: string;
    id: string;
    ideaId: string;
    text: string;
    assigneeId: string | null;
    dueDate: string | null;
    done: Generated<boolean>;
    createdAt: string;
  };
  /** A person has at most one unread entry per idea; later notices fold into it. */
  inbox_entries: {
    orgId: string;
    userId: string;
    id: Generated<string>;
    ideaId: string | null;
    orderId: string | null;
    title: string;
    /** This and the next four describe the weightiest notice, the latest among equals. */
    kind: InboxKind;
    weight: number;
    actorId: string | null;
    commentId: string | null;
    detail: string | null;
    /** Every kind that was folded in. */
    kinds: InboxKind[];
    count: Generated<number>;
    points: number;
    read: Generated<boolean>;
    /** When a mail about it was last queued. */
    mailedAt: string | null;
    updatedAt: string;
  };
}
