import { common, steps } from './en/common';
import { sync } from './en/sync';

export const en = {
  common,
  steps,
  sync,
} as const;
