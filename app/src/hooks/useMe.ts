import type { Me } from '@frontline/core';
import { useState } from 'react';
import { useAppSelector } from './useStore';

/** The signed-in person, also offline. Only for screens behind the sign-in. */
export function useMe(): Me {
  const current = useAppSelector((state) => state.session.user);
  // A screen can render once more between the end of the session and its own removal.
  const [first] = useState(current);
  const me = current ?? first;
  if (!me) throw new Error('useMe needs a signed-in person');
  return me;
}
