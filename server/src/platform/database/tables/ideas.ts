import type {
  Attempt,
  CycleStep,
  IdeaField,
  IdeaFields,
  Measurement,
  PairField,
  Place,
  Share,
  Step,
  TimelineEntry,
  VoteBasis,
} from '@frontline/core';
import type { ColumnType, Generated } from 'kysely';
import type { PeerReviewColumns } from './peerReview.ts';

/** Written as JSON text: the driver would turn an array into a PostgreSQL array. */
type Json<Value> = ColumnType<Value, string | null | undefined, string | null>;

interface SavingsCorrection {
  by: string;
  reason: string;
  from: number | null;
  at: string;
}

interface IdeasTable
  extends
    PeerReviewColumns,
    Omit<IdeaFields, 'measurement' | 'places' | 'helpWanted'> {
  orgId: string;
  id: string;
  authorId: string;
  collaboratorIds: Generated<string[]>;
  step: Step;
  helpWanted: Generated<boolean>;
  measurement: Json<Measurement | null>;
  resultIsGenerated: Generated<boolean>;
  places: Json<Place[]>;
  /** The teams that have heard of it as one of its places. */
  toldTeamIds: Generated<string[]>;
  /** When each field last changed, so that edits to different fields do not conflict. */
  fieldChangedAt: Json<Partial<Record<IdeaField, string>>>;
  round: Generated<number>;
  confirmerIds: Generated<string[]>;
  /** The latest round that ended in a reject, or 0. */
  rejectedRound: Generated<number>;
  /** The sides of the pair that the team chose. The others follow the default. */
  chosenPair: Generated<PairField[]>;
  /** The files that were there when a confirm that still stands was given. */
  fixedMediaIds: Generated<string[]>;
  /** It went from a draft to Verify in one request, which may be sent again. */
  submittedAsFixed: Generated<boolean>;
  savingsCorrection: Json<SavingsCorrection | null>;
  paidSteps: Generated<CycleStep[]>;
  paidUserIds: Generated<string[]>;
  /** Stored so that the queue is an index scan. A vote itself is judged afresh. */
  awaitingVotes: Generated<boolean>;
  openToOrganization: Generated<boolean>;
  readyToAdvance: Generated<boolean>;
  sourceIdeaId: string | null;
  archivedBy: string | null;
  archivedStep: Step | null;
  archivedReason: string | null;
  /** The storage key and placeholder of the card's thumbnail. */
  coverKey: string | null;
  coverBlurhash: string | null;
  /** The thumbnails of its Before and After. */
  beforeKey: string | null;
  afterKey: string | null;
  /** It was rejected, and no result has been sent since. */
  sentBack: Generated<boolean>;
  openConcernCount: Generated<number>;
  supportCount: Generated<number>;
  /** Who, outside the idea's people, holds its next open task. */
  waitingOnTeamId: string | null;
  waitingOnUserId: string | null;
  /** The soonest day by which an open task is expected. */
  nextTaskDay: string | null;
  /** When someone other than its author first did anything about it. */
  answeredAt: string | null;
  commentCount: Generated<number>;
  readingCount: Generated<number>;
  createdAt: string;
  submittedAt: string | null;
  updatedAt: string;
  stepChangedAt: string;
  completedAt: string | null;
  lastActivityAt: string;
  lastActorId: string;
  remindedAt: string | null;
}

export interface IdeaTables {
  ideas: IdeasTable;
  /** Mirrors the author and collaborators, by trigger. */
  idea_people: {
    orgId: string;
    ideaId: string;
    userId: string;
    teamId: string;
  };
  /** Submitted ideas, for search. Apart from `ideas`, so that a comment rewrites none of its indexes. */
  idea_index: {
    orgId: string;
    ideaId: string;
    teamId: string;
    step: Step;
    /** When it was done, or else submitted. */
    listedAt: string;
    document: string;
  };
  /** Every word that the organization's ideas have used, to correct typos against. */
  search_words: { orgId: string; word: string };
  /** Running totals for the dashboard. The nil team id stands for the whole organization. */
  step_counts: { orgId: string; teamId: string; step: Step; count: number };
  impact_days: {
    orgId: string;
    teamId: string;
    day: string;
    count: number;
    savings: number;
    hours: number;
    morale: number;
    customer: number;
    missingFigures: number;
    heldCount: number;
    slippedCount: number;
    heldSavings: number;
  };
  /** Ids of drafts, comments, tasks and media that were withdrawn, which a late request must not bring back. */
  removed_ids: { orgId: string; id: string; removedAt: string };
  idea_reads: { orgId: string; ideaId: string; userId: string; seenAt: string };
  join_requests: {
    orgId: string;
    ideaId: string;
    userId: string;
    createdAt: string;
  };
  votes: {
    orgId: string;
    id: string;
    ideaId: string;
    verifierId: string;
    round: number;
    vote: 'confirm' | 'reject';
    basis: VoteBasis | null;
    comment: string | null;
    pointsEarned: number;
    createdAt: string;
  };
  attempts: Omit<Attempt, 'votes' | 'measurement'> & {
    orgId: string;
    ideaId: string;
    measurement: Json<Measurement | null>;
  };
  idea_events: {
    orgId: string;
    id: string;
    ideaId: string;
    /** From 1 within each idea. */
    position: number;
    kind: TimelineEntry['kind'];
    actorId: string;
    subjectId: string | null;
    step: Step | null;
    note: string | null;
    fields: string[];
    points: Json<Share[]>;
    createdAt: string;
  };
}
