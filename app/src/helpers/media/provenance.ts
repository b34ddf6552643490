import type { Media } from '@frontline/core';
import { t } from 'i18next';
import { formatCalendarDate, toCalendarDate } from '../format';

type Sourced = Pick<Media, 'uploader' | 'createdAt' | 'step' | 'round'>;

/** Who took a picture, when, and for which step and attempt. */
export function describeOrigin(media: Sourced): string {
  // The problem is the same in every attempt, and the later steps come after the last one.
  const isOfAttempt = media.step === 'experiment' || media.step === 'verify';
  return t(isOfAttempt ? 'pair.originOfAttempt' : 'pair.origin', {
    name: media.uploader.displayName,
    date: formatCalendarDate(toCalendarDate(new Date(media.createdAt))),
    step: t(`steps.${media.step}`),
    round: media.round,
  });
}
