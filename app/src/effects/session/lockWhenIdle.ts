import { IDLE_LOCK_MS } from '@frontline/core';
import { t } from 'i18next';
import { keepSessionAlive } from '../../api/session';
import { isHeldUnlocked, onActivity } from '../../helpers/activity';
import { onStoredElsewhere } from '../../helpers/device/appEvents';
import {
  LAST_USE_KEY,
  readLastUse,
  saveLastUse,
} from '../../helpers/device/sharedDevice';
import { showToast } from '../../helpers/toast';
import { signOutAsked } from '../../reducers/session.reducer';
import type { SessionContext } from '../effect';

const TICK_MS = 1000;
const WARNING_SECONDS = 20;
const KEEP_ALIVE_MS = 30_000;
/** A stopwatch that was left running must not keep the device open for good. */
const LONGEST_HOLD_MS = 30 * 60_000;

/** Reads the clock, since timers stand still in sleep. Setting the clock back gains no time. */
export function isIdleSince(time: number, limit = IDLE_LOCK_MS): boolean {
  return Math.abs(Date.now() - time) >= limit;
}

/** Signs out of a shared device that nobody is using, and tells the server while somebody is. */
export async function lockWhenIdle(context: SessionContext): Promise<void> {
  const { dispatch, getState, signal, run } = context;
  if (!getState().session.deviceToken) return;
  let touchedAt = await readLastUse();
  if (signal.aborted) return;
  let savedUse = touchedAt;
  let toldAt = 0;
  let toldUse = 0;
  let warnedOf = 0;
  let usedElsewhereAt = 0;

  function lastUse(): number {
    const isHeld = isHeldUnlocked() && !isIdleSince(touchedAt, LONGEST_HOLD_MS);
    return isHeld ? Date.now() : Math.max(touchedAt, usedElsewhereAt);
  }

  function tellServer(use: number) {
    toldAt = Date.now();
    dispatch(keepSessionAlive()).then(
      () => (toldUse = use),
      // It is sent again in its turn. A session that has ended locks the device by its 401.
      () => undefined,
    );
  }

  function tick() {
    const use = lastUse();
    if (isIdleSince(use)) return void dispatch(signOutAsked());
    if (use > savedUse) run(() => saveLastUse((savedUse = use)));
    if (use > toldUse && isIdleSince(toldAt, KEEP_ALIVE_MS)) tellServer(use);
    if (
      use !== warnedOf &&
      isIdleSince(use, IDLE_LOCK_MS - WARNING_SECONDS * 1000)
    ) {
      warnedOf = use;
      showToast(t('shared.locking', { count: WARNING_SECONDS }), 'info');
    }
  }

  onActivity(() => {
    // The touch that wakes a sleeping device may come before the next tick.
    if (isIdleSince(lastUse())) dispatch(signOutAsked());
    else touchedAt = Date.now();
  }, signal);
  onStoredElsewhere((key, text) => {
    if (key === LAST_USE_KEY) savedUse = usedElsewhereAt = Number(text) || 0;
  }, signal);
  const timer = setInterval(tick, TICK_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}
