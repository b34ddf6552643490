import { canAdminister, type LiveEvent, type Role } from '@frontline/core';
import type { TagType } from '../../api/baseApi';
import type { PACES } from './paces';

type IdeaChange = Extract<LiveEvent, { type: 'idea' }>['change'];

/** A tag, or a tag and an idea's id. A string, so that a batch holds each once. */
export type TagKey = TagType | `${TagType} ${string}`;

/** What an event outdates, by the pace at which it is fetched again. */
export type Outdated = Partial<Record<keyof typeof PACES, TagKey[]>> & {
  /** Of the queries with these tags, only those whose data names one of these ids. */
  naming?: { tags: TagType[]; ids: string[] };
};

export type Listener = {
  role: Role | undefined;
  /** Whether the event's idea is in one of their teams or on one of their screens. */
  isConcerned: boolean;
};

const PARTS_OF_IDEA: Record<IdeaChange, TagType[]> = {
  idea: ['Idea', 'Timeline', 'Tasks', 'Readings'],
  media: ['Idea', 'Timeline', 'Comments', 'Readings'],
  readings: ['Idea', 'Readings'],
  comments: ['Idea', 'Comments'],
  tasks: ['Idea', 'Tasks'],
  deleted: ['Idea', 'Timeline', 'Tasks', 'Comments'],
};

/** Where else that part shows: a title in the points history or in a copy, a comment in the inbox. */
const QUOTED_IN: Record<IdeaChange, TagType[]> = {
  idea: ['Similar', 'Idea', 'Points', 'YourTurn', 'Reports'],
  media: ['Similar', 'Reports', 'Idea'],
  comments: ['Similar', 'Inbox', 'Reports'],
  tasks: ['Similar', 'YourTurn'],
  readings: ['Similar'],
  deleted: [],
};

const SHOWING_PEOPLE: TagType[] = [
  'Feed',
  'Similar',
  'Idea',
  'Comments',
  'Tasks',
  'Timeline',
  'Readings',
  'Board',
  'Reports',
  'WallLinks',
  'Inbox',
  'YourTurn',
  'Points',
  'Teams',
  'Redemptions',
  'Audit',
];

function outdatedByIdea(
  ideaId: string,
  change: IdeaChange,
  { role, isConcerned }: Listener,
): Outdated {
  const summary: TagKey[] = ['Board'];
  const unlikely: TagKey[] = [];
  if (change === 'idea') {
    summary.push('Dashboard', 'Search');
    unlikely.push('Similar');
    // Accounts show balances, and orders show where their buyer's points came from.
    if (role && canAdminister(role)) summary.push('People', 'Redemptions');
  }
  if (change === 'idea' || change === 'tasks')
    (isConcerned ? summary : unlikely).push('YourTurn');
  return {
    fast: PARTS_OF_IDEA[change].map((tag) => `${tag} ${ideaId}` as const),
    summary,
    unlikely,
    naming: { tags: QUOTED_IN[change], ids: [ideaId] },
  };
}

/** Cards in the Feed and in searches are left out here: those are fetched one by one. */
export function outdatedBy(event: LiveEvent, listener: Listener): Outdated {
  switch (event.type) {
    case 'idea':
      return outdatedByIdea(event.ideaId, event.change, listener);
    case 'seen':
      return { naming: { tags: ['Similar'], ids: [event.ideaId] } };
    case 'inbox':
      return { fast: ['Inbox', 'YourTurn'] };
    case 'points':
      return { fast: ['Points', 'Redemptions', 'Me'] };
    case 'rewards':
      return { fast: ['Rewards'] };
    case 'me':
      return { fast: ['Me', 'Teams', 'Passkeys', 'YourTurn', 'Tasks'] };
    case 'admin':
      return {
        fast: [
          'Audit',
          'People',
          'Teams',
          'Redemptions',
          'Reports',
          'WallLinks',
        ],
      };
    case 'organization':
      return {
        fast: ['PointRules', 'Dashboard', 'Idea'],
        summary: [
          'Feed',
          'Similar',
          'People',
          'Board',
          'Tasks',
          'WallLinks',
          'YourTurn',
        ],
      };
    case 'people':
      return {
        summary: ['People'],
        // Someone whom nothing names yet may now manage a team, verify an idea or fulfil an order.
        unlikely: ['Teams', 'Idea', 'Redemptions'],
        naming: { tags: SHOWING_PEOPLE, ids: event.userIds },
      };
    default:
      // A newer server may send events that this release has not heard of.
      return {};
  }
}
