import type {
  ListenerMiddlewareInstance,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiState } from '../api/baseApi';
import type { OpenSession } from '../reducers/session.reducer';

export type RootState = ApiState;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;

/** What an effect works with. Whatever it starts must stop when `signal` aborts. */
export type EffectContext = {
  /** Throws once `signal` has aborted, so that a late reply cannot reach the next person's state. */
  dispatch: AppDispatch;
  getState: () => RootState;
  signal: AbortSignal;
  /** Starts asynchronous work, and logs its failure unless the effect was stopped meanwhile. */
  run(work: () => Promise<unknown>): void;
  /** Calls back after each matching action. */
  onAction<Action extends UnknownAction>(
    matches: (action: UnknownAction) => action is Action,
    listener: (action: Action) => void,
  ): void;
  /** Calls back after each action that changes the selected value. */
  onChange<Value>(
    select: (state: RootState) => Value,
    listener: (value: Value, action: UnknownAction) => void,
  ): void;
};

/** The context of an effect that lasts as long as one person's session. */
export type SessionContext = EffectContext & { session: OpenSession };

/**
 * Loads what it needs from the device and starts its work. The person's first screen waits for
 * the promise, so it must not wait for the network.
 */
export type SessionEffect = (context: SessionContext) => void | Promise<void>;

export function createEffectContext(
  { dispatch, getState }: Pick<EffectContext, 'dispatch' | 'getState'>,
  listeners: ListenerMiddlewareInstance,
  signal: AbortSignal,
): EffectContext {
  function afterEachAction(listener: (action: UnknownAction) => void) {
    const stop = listeners.startListening({
      predicate: () => !signal.aborted,
      effect: listener,
    });
    signal.addEventListener('abort', () => stop());
  }

  return {
    signal,
    getState,
    dispatch: (action: Parameters<AppDispatch>[0]) => {
      if (signal.aborted) throw new Error('This effect has been stopped');
      return dispatch(action);
    },
    run(work) {
      work().catch((error: unknown) => {
        if (!signal.aborted) console.error(error);
      });
    },
    onAction(matches, listener) {
      afterEachAction((action) => {
        if (matches(action)) listener(action);
      });
    },
    onChange(select, listener) {
      let last = select(getState());
      afterEachAction((action) => {
        const before = last;
        last = select(getState());
        if (last !== before) listener(last, action);
      });
    },
  };
}
