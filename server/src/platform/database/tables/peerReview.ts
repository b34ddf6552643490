import type { CheckOutcome } from '@frontline/core';
import type { Generated } from 'kysely';

/** What peer review keeps on an idea's row. */
export interface PeerReviewColumns {
  /** Who has passed on the current round as not their area, and has not voted in it since. */
  passerIds: Generated<string[]>;
  questionCount: Generated<number>;
  /** Peers are still to be asked, or others after them, whether it held. */
  checkCallPending: Generated<boolean>;
  /** What the latest check found. */
  holdOutcome: CheckOutcome | null;
  /** The idea whose slip this one takes up. */
  followsIdeaId: string | null;
}

interface Statement {
  orgId: string;
  id: string;
  ideaId: string;
  authorId: string;
  createdAt: string;
}

export interface PeerReviewTables {
  questions: Statement & {
    round: number;
    text: string;
    answer: string | null;
    answeredBy: string | null;
    answeredAt: string | null;
  };
  concerns: Statement & {
    text: string | null;
    note: string | null;
    closedBy: string | null;
    closedAt: string | null;
  };
  checks: Statement & { outcome: CheckOutcome; comment: string | null };
  /** Who is asked whether an idea held, until anyone has answered. */
  check_requests: {
    orgId: string;
    ideaId: string;
    userId: string;
    askedAt: string;
  };
}
