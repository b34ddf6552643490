import { common, steps } from './en/common';

export const en = {
  common,
  steps,
} as const;
