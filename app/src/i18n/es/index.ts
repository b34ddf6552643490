import { sharedEnglish } from '@frontline/core';
import type { Translation } from '../translation';

export const translation: Translation = { strings: {}, shared: sharedEnglish };
