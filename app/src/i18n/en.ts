import { common, steps, titles } from './en/common';
import { feed, search } from './en/feed';
import { impact } from './en/impact';
import { newIdea } from './en/newIdea';
import { score } from './en/score';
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
  score,
  impact,
  sync,
} as const;
