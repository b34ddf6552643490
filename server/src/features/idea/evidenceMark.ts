import { hash } from 'node:crypto';
import {
  EVIDENCE_FIELDS,
  type Media,
  PAIR_FIELDS,
  type Series,
} from '@frontline/core';
import type { IdeaRow } from './queries.ts';

/**
 * Stands for all that a verifier vouches for. The idea's version cannot, since files,
 * their captions and readings change without moving it.
 */
export function evidenceMarkOf(
  idea: IdeaRow,
  media: Media[],
  series: Series[],
): string {
  const evidence = [
    idea.round,
    EVIDENCE_FIELDS.map((field) => idea[field]),
    PAIR_FIELDS.map(
      (side) => media.find(({ id }) => id === idea[side])?.caption,
    ),
    series,
  ];
  return hash('sha256', JSON.stringify(evidence), 'base64url');
}
