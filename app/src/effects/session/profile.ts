import { meSchema, type Me } from '@frontline/core';
import { meApi } from '../../api/me';
import { deviceRecords, type Owner } from '../../helpers/device/records';
import { profileReceived } from '../../reducers/session.reducer';
import type { SessionContext } from '../effect';

const profiles = deviceRecords('profile', meSchema);

export async function loadProfile(
  server: string,
  id: string,
): Promise<Me | undefined> {
  return (await profiles.load({ server, user: { id } })).me;
}

export function saveProfile(owner: Owner, user: Me): Promise<void> {
  return profiles.write(owner, 'me', user);
}

export function forgetProfile(owner: Owner): Promise<void> {
  return profiles.write(owner, 'me', undefined);
}

/** Follows the `Me` tag, and keeps the latest profile for a start without a network. */
export function keepProfile(context: SessionContext): void {
  const { session, dispatch, run, onAction } = context;
  const { getMe } = meApi.endpoints;
  onAction(getMe.matchFulfilled, ({ payload: user }) => {
    dispatch(profileReceived(user));
    run(() => saveProfile(session, user));
  });
  void dispatch(getMe.initiate());
}
