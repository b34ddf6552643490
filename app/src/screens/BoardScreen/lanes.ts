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

export function laneTone(lane: Lane): { text: string; tint: string } {
  return tones[lane === 'requests' ? 'neutral' : stepTones[lane]];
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
