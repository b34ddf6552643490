import type { Agenda } from '@frontline/core';
import { useState } from 'react';
import { useSavedFields } from '../../hooks/useSavedFields';
import type { Fields } from '../../reducers/savedFields.reducer';

/** After this long, a huddle that was left unfinished starts again. */
const RESUMES_FOR_MS = 60 * 60_000;

/** The agenda is asked for afresh and may have changed, so the cards already passed are put first. */
function resume({ items, asOf, lastTime }: Agenda, saved: Fields | undefined) {
  const isSameHuddle =
    saved?.lastTime === (lastTime ?? '') &&
    Date.parse(asOf) - Date.parse(saved.asOf ?? '') < RESUMES_FOR_MS;
  const passedIds = isSameHuddle ? (saved.passed?.split(' ') ?? []) : [];
  const passed = items.filter(({ card }) => passedIds.includes(card.id));
  return {
    items: [...passed, ...items.filter((item) => !passed.includes(item))],
    place: Math.max(0, Math.min(passed.length, items.length - 1)),
  };
}

/** Where a huddle stands. It outlasts a reload, and the locking of a shared tablet. */
export function usePlace(teamId: string, agenda: Agenda) {
  const [saved, save] = useSavedFields(`huddle:${teamId}`);
  const [{ items, place }, setWalk] = useState(() => resume(agenda, saved));

  function goTo(next: number): void {
    setWalk({ items, place: next });
    const passedIds = items.slice(0, next).map(({ card }) => card.id);
    save({
      asOf: agenda.asOf,
      lastTime: agenda.lastTime ?? '',
      passed: passedIds.join(' '),
    });
  }
  return { items, place, goTo, forget: () => save(undefined) };
}
