import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../../effects/effect';
import { useSavedFields } from '../../../hooks/useSavedFields';
import type { Edits } from './edits';

function decode(saved: Record<string, string> | undefined): Edits {
  return saved?.edits ? (JSON.parse(saved.edits) as Edits) : {};
}

/** One idea's unsaved edits, which outlive the screen and the app. An update returns its result. */
export function useEdits(
  ideaId: string,
): [Edits, (update: (edits: Edits) => Edits) => Edits] {
  const id = `idea:${ideaId}`;
  const store = useStore<RootState>();
  const [saved, save] = useSavedFields(id);
  return [
    useMemo(() => decode(saved), [saved]),
    (update) => {
      // Read from the store, not from this render: a reply can arrive many keystrokes after its request.
      const edits = update(decode(store.getState().savedFields[id]));
      save(
        Object.keys(edits).length > 0
          ? { edits: JSON.stringify(edits) }
          : undefined,
      );
      return edits;
    },
  ];
}
