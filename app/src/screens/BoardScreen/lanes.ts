import { CYCLE_STEPS, type Board, type BoardStep } from '@frontline/core';
import { t } from 'i18next';
import { formatNumber } from '../../helpers/format';
import { stepTones, tones } from '../../theme';

/** What a phone shows one at a time. */
export const LANES = [...CYCLE_STEPS, 'requests', 'done'] as const;
export type Lane = (typeof LANES)[number];

export function columnOf(board: Board, step: BoardStep): Board['wins'] {
  return board.columns.find((column) => column.step === step) ?? board.wins;
}

export function laneName(lane: Lane): string {
  if (lane === 'requests') return t('board.requests');
  return lane === 'done' ? t('board.wins') : t(`steps.${lane}`);
}

/** Someone is waiting for the team to say whether it will help. */
function hasUntakenRequest({ requests }: Board): boolean {
  return requests.items.some(({ taken }) => !taken);
}

export function laneTone(
  board: Board,
  lane: Lane,
): { text: string; tint: string } {
  if (lane !== 'requests') return tones[stepTones[lane]];
  return tones[hasUntakenRequest(board) ? 'accent' : 'neutral'];
}

/** What a phone opens on: the first part with anything in it. */
export function firstLane(board: Board): Lane {
  const hasItems = (lane: Lane) =>
    (lane === 'requests' ? board.requests : columnOf(board, lane)).items
      .length > 0;
  return LANES.find(hasItems) ?? 'relate';
}

export function laneCount(board: Board, lane: Lane): string {
  if (lane === 'requests') {
    const count = board.requests.items.length;
    return board.requests.hasMore
      ? t('board.atLeast', { count })
      : formatNumber(count);
  }
  return formatNumber(columnOf(board, lane).count);
}
