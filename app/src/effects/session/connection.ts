import NetInfo from '@react-native-community/netinfo';
import { checkHealth } from '../../api/health';
import { onForegroundOrNetworkChange } from '../../helpers/device/appEvents';
import {
  connectionChecked,
  connectionCheckRequested,
} from '../../reducers/connection.reducer';
import type { EffectContext } from '../effect';

const RECHECK_MS = 4000;

/**
 * Online means that our own `/health` answers. NetInfo only says when to ask: on Android its
 * verdict is about the public internet, which a plant's Wi-Fi may not have.
 */
export function watchConnection(context: EffectContext): void {
  const { dispatch, getState, signal, run, onAction, onChange } = context;
  let latestCheck = 0;
  let running = 0;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  function check() {
    const { server } = getState().session;
    if (server === null) return;
    const thisCheck = ++latestCheck;
    clearTimeout(recheck);
    running += 1;
    run(async () => {
      const online = await checkHealth(server, signal);
      running -= 1;
      if (thisCheck !== latestCheck) return;
      dispatch(connectionChecked(online));
      if (!online) recheck = setTimeout(check, RECHECK_MS);
    });
  }

  // Left alone, NetInfo would probe an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(check);
  onForegroundOrNetworkChange(check, signal);
  onChange((state) => state.session.server, check);
  onAction(connectionCheckRequested.match, () => {
    if (running === 0) check();
  });
  signal.addEventListener('abort', () => {
    stopNetInfo();
    clearTimeout(recheck);
  });
}
