import type { InboxKind, Reaction, ReportBody } from '@frontline/core';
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
    /** The team that was asked. It stays when one of its members takes the task. */
    teamId: string | null;
    /** Who last handed it to someone, or else who wrote it. Null for the oldest tasks. */
    askedById: string | null;
    askedAt: string | null;
    /** The assignee was not on the idea when they got it. */
    askedAsOutsider: Generated<boolean>;
    taken: Generated<boolean>;
    dueDate: string | null;
    promisedDate: string | null;
    declinedById: string | null;
    declineReason: string | null;
    remindedAt: string | null;
    done: Generated<boolean>;
    createdAt: string;
  };
  supporters: {
    orgId: string;
    ideaId: string;
    userId: string;
    /** The row stays, so that the author hears of each supporter once. */
    withdrawn: Generated<boolean>;
    createdAt: string;
  };
  reports: {
    orgId: string;
    targetId: string;
    targetType: ReportBody['targetType'];
    reporterId: string;
    ideaId: string;
    reason: string | null;
    createdAt: string;
    dismissedAt: string | null;
  };
  /** A person has at most one unread entry per idea; later notices fold into it. */
  inbox_entries: {
    orgId: string;
    userId: string;
    id: Generated<string>;
    ideaId: string | null;
    orderId: string | null;
    /** The comment or file that a report is about. */
    reportedId: string | null;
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
