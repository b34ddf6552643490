import type { Board } from '@frontline/core';
import {
  fetchWallBoard,
  readWallEvents,
  type WallAddress,
} from '../../api/wall';
import { toApiError } from '../../helpers/apiError';
import { createBatcher } from '../../helpers/createBatcher';
import { backoffMs, wait } from '../../helpers/wait';

/** Renews picture links and day counts, and stands in for a stream that a proxy blocks. */
const POLL_MS = 60_000;
const PACE = { delayMs: 0, intervalMs: 300 };

export type WallState =
  | { status: 'connecting' | 'dark' }
  | { status: 'live' | 'outOfDate'; board: Board; heardAt: string };

/** Keeps a wall's board current until `signal` aborts. It never gives up, not on a dead link either. */
export function followWall(
  wall: WallAddress,
  onState: (state: WallState) => void,
  signal: AbortSignal,
): void {
  let state: WallState = { status: 'connecting' };
  let failedLoads = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function load() {
    clearTimeout(retry);
    try {
      const board = await fetchWallBoard(wall, signal);
      state = { status: 'live', board, heardAt: new Date().toISOString() };
      failedLoads = 0;
    } catch (error) {
      if (toApiError(error).code === 'unauthenticated')
        state = { status: 'dark' };
      else if (state.status === 'live')
        state = { ...state, status: 'outOfDate' };
      if (state.status !== 'dark')
        retry = setTimeout(refresh, backoffMs(failedLoads++));
    }
    if (!signal.aborted) onState(state);
  }
  const queue = createBatcher(load, PACE, signal);
  const refresh = () => void queue('board');

  async function listen() {
    let failures = 0;
    while (!signal.aborted) {
      if (state.status !== 'dark') {
        failures += 1;
        const onChange = () => {
          failures = 0;
          refresh();
        };
        await readWallEvents(wall, onChange, signal);
        // The reply says why the stream has ended.
        refresh();
      }
      await wait(backoffMs(failures), signal);
    }
  }

  async function poll() {
    while (!signal.aborted) {
      refresh();
      await wait(POLL_MS, signal);
    }
  }

  void poll();
  void listen();
}
