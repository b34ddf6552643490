import { t } from 'i18next';
import type { en } from '../i18n/en';

export const RATED_FIELDS = ['moraleImpact', 'customerImpact'] as const;
export type RatedField = (typeof RATED_FIELDS)[number];

/** The words for the ratings 1 to 5. */
export function ratingLabels(
  field: RatedField,
): (typeof en.idea.anchors)[RatedField] {
  return t(`idea.anchors.${field}`, { returnObjects: true });
}

export function describeRating(field: RatedField, value: number): string {
  return t('idea.rating', {
    value,
    anchor: ratingLabels(field)[value - 1] ?? '',
  });
}
