// This is `@frontline/core/es`, the part of the Spanish catalog that the app loads.
import type { SharedCatalog } from '../shared.ts';
import { input } from './input.ts';
import { measurement } from './measurement.ts';
import { rules } from './rules.ts';

export const sharedSpanish: SharedCatalog = {
  ...input,
  ...measurement,
  ...rules,
};
