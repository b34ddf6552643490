import type { Idea } from '@frontline/core';
import { useEffect, useEffectEvent } from 'react';
import { latest } from '../../../api/latest';
import { useMe } from '../../../hooks/useMe';
import { useAppDispatch } from '../../../hooks/useStore';
import { editState, type Edits } from './edits';
import { markedAsStored, settledBy } from './unanswered';
import { useEdits } from './useEdits';

type SettledEdits = {
  edits: Edits;
  updateEdits: (update: (edits: Edits) => Edits) => Edits;
  /** Settles them by a version of the idea that has just been fetched. */
  settle: (idea: Idea) => Promise<Edits>;
};

/** An idea's edits, without those that the server turns out to have stored after a lost reply. */
export function useSettledEdits(idea: Idea): SettledEdits {
  const dispatch = useAppDispatch();
  const me = useMe();
  const [edits, updateEdits] = useEdits(idea.id);

  async function settle(version: Idea): Promise<Edits> {
    const open = updateEdits((current) => settledBy(version, current));
    // A colleague may have written over the stored value since. Then only the timeline knows of it.
    for (const name of editState(version, open).conflicts) {
      const { values = [], after = '' } = open[name]?.unanswered ?? {};
      if (values.length !== 1) continue;
      const ownEdit = await dispatch(
        latest.timelineEntry(
          version.id,
          ({ actor, fields, createdAt }) =>
            actor.id === me.id &&
            fields.includes(name) &&
            Date.parse(createdAt) > Date.parse(after),
        ),
      ).catch(() => undefined);
      if (ownEdit) updateEdits((current) => markedAsStored(current, name, 0));
    }
    return updateEdits((current) => current);
  }

  const onNewVersion = useEffectEvent(() => {
    if (Object.values(edits).some((edit) => edit.unanswered)) void settle(idea);
  });
  useEffect(() => onNewVersion(), [idea]);

  return { edits: settledBy(idea, edits), updateEdits, settle };
}
