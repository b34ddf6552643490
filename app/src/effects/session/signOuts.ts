import { revokeToken } from '../../api/session';
import { toApiError } from '../../helpers/apiError';
import {
  changeEndedTokens,
  clearToken,
  readEndedTokens,
  type EndedToken,
} from '../../helpers/device/token';
import type { OpenSession } from '../../reducers/session.reducer';
import type { EffectContext } from '../effect';
import { keepTrying, tryEach } from '../keepTrying';

/** A server that the phone has left may be gone for good. By then the session has expired anyway. */
const GIVE_UP_AFTER_MS = 90 * 24 * 60 * 60 * 1000;

async function tellServer(ended: EndedToken): Promise<void> {
  await clearToken(ended.token);
  try {
    await revokeToken(ended);
  } catch (thrown) {
    const { status, code } = toApiError(thrown);
    const isOver = status === 401 || code === 'deactivated';
    if (!isOver && Date.now() - ended.endedAt < GIVE_UP_AFTER_MS) throw thrown;
  }
  await changeEndedTokens((all) =>
    all.filter(({ token }) => token !== ended.token),
  );
}

/**
 * Ends sessions on their servers, whoever is signed in by the time that they can be reached. This
 * is the only use of such a token. Returns the function that queues one.
 */
export function runSignOuts(
  context: EffectContext,
): (session: OpenSession) => Promise<void> {
  const start = keepTrying(context, async () => {
    await tryEach(await readEndedTokens(), tellServer);
    return false;
  });
  context.onChange(
    (state) => state.connection.online,
    (online) => online && start(),
  );
  start();

  return ({ server, token }) => {
    const ended = { server, token, endedAt: Date.now() };
    return changeEndedTokens((all) => [...all, ended]).then(
      () => start(),
      // With no room to store it, it gets one try.
      () => revokeToken(ended),
    );
  };
}
