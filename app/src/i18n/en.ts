import { comments, inbox, people, tasks } from './en/collaboration';
import { admin } from './en/admin';
import { common, steps, titles } from './en/common';
import { feed, search } from './en/feed';
import { conflict, idea, measuring, spreading, timeline } from './en/idea';
import { impact } from './en/impact';
import { media } from './en/media';
import { newIdea } from './en/newIdea';
import { passkeys, profile, roles } from './en/profile';
import { score } from './en/score';
import { story } from './en/story';
import { queue, voting } from './en/voting';
import { notSetUp, server, welcome } from './en/welcome';
import { sync } from './en/sync';

export const en = {
  common,
  steps,
  titles,
  welcome,
  notSetUp,
  server,
  feed,
  search,
  newIdea,
  media,
  idea,
  measuring,
  spreading,
  conflict,
  timeline,
  voting,
  queue,
  story,
  people,
  comments,
  tasks,
  inbox,
  score,
  impact,
  admin,
  profile,
  roles,
  passkeys,
  sync,
} as const;
