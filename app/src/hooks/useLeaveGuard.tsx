import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from '../components/DiscardSheet';

/**
 * Asks before Back drops a screen's edits. Render what it gives. `hasEdits` is asked again at that
 * moment, since a form that has just been saved leaves before it is drawn again.
 */
export function useLeaveGuard(hasEdits: () => boolean): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasEdits(), ({ data: { action } }) =>
    hasEdits() ? setLeaving(action) : navigation.dispatch(action),
  );
  return (
    <DiscardSheet
      what="edits"
      visible={leaving !== undefined}
      onDiscard={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
