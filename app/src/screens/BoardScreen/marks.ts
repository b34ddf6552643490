import type { BoardCard } from '@frontline/core';
import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

export type CardMark = { icon: IconName; tone: Tone; label: string };

/** What calls for the team's attention, the gravest first. */
export function marksOf(card: BoardCard): CardMark[] {
  const marks: [applies: boolean, IconName, Tone, label: string][] = [
    [card.hasConcern, 'alert-triangle', 'danger', t('feed.concern')],
    [card.unanswered, 'message-circle', 'accent', t('board.unanswered')],
    [card.stalled, 'clock', 'warning', t('idea.stalled')],
    [card.sentBack, 'corner-up-left', 'warning', t('board.sentBack')],
    [card.helpWanted, 'user-plus', 'action', t('people.helpWanted')],
  ];
  return marks
    .filter(([applies]) => applies)
    .map(([, icon, tone, label]) => ({ icon, tone, label }));
}

/** Whom it waits on, or how many confirms. */
export function waitsOf({ waitingOn, confirmsMissing }: BoardCard): CardMark[] {
  const waits: CardMark[] = [];
  if (waitingOn) {
    const label = t('feed.waitingOn', { name: waitingOn.name });
    waits.push({ icon: 'tool', tone: 'info', label });
  }
  if (confirmsMissing > 0) {
    const label = t('board.confirmsMissing', { count: confirmsMissing });
    waits.push({ icon: 'check-circle', tone: 'action', label });
  }
  return waits;
}
