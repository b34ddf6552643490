import { useEffect } from 'react';
import { holdUnlocked } from '../helpers/activity';

/** Keeps a shared device from locking while something runs that needs no touches. */
export function useHoldUnlocked(isRunning: boolean): void {
  useEffect(() => (isRunning ? holdUnlocked() : undefined), [isRunning]);
}
