import { t } from 'i18next';
import { useState } from 'react';
import {
  useAddPasskeyMutation,
  useBeginEnrolmentMutation,
  useBeginPasskeySignInMutation,
  useVerifyPasskeyMutation,
} from '../api/passkeys';
import { errorMessage } from '../helpers/errorMessage';
import { passkeyDevice } from '../helpers/device/passkeys';
import { showToast } from '../helpers/toast';
import { useSession } from './useSession';

type PasskeyFlow = {
  isAvailable: boolean;
  isBusy: boolean;
  error: string | undefined;
  start: () => void;
};

/** A device's own messages are written for developers. */
function explainDeviceError(error: Error): never {
  const isKnown = /InvalidState/.test(`${error.name} ${error.message}`);
  throw new Error(t(isKnown ? 'passkeys.alreadyHere' : 'passkeys.failed'));
}

function usePasskeyFlow(steps: () => Promise<void>): PasskeyFlow {
  const { server } = useSession();
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  return {
    isAvailable: server !== null && passkeyDevice.isAvailable(server),
    isBusy,
    error,
    start() {
      setBusy(true);
      setError(undefined);
      void steps()
        .catch((failure: unknown) => setError(errorMessage(failure)))
        .finally(() => setBusy(false));
    },
  };
}

export function usePasskeySignIn(): PasskeyFlow {
  const [begin] = useBeginPasskeySignInMutation();
  const [verify] = useVerifyPasskeyMutation();
  return usePasskeyFlow(async () => {
    const answer = await passkeyDevice
      .get(await begin().unwrap())
      .catch(explainDeviceError);
    // A browser does not say whether the person cancelled or had no passkey.
    if (!answer) throw new Error(t('passkeys.noneUsed'));
    await verify(answer).unwrap();
  });
}

export function usePasskeyEnrolment(): PasskeyFlow {
  const [begin] = useBeginEnrolmentMutation();
  const [add] = useAddPasskeyMutation();
  return usePasskeyFlow(async () => {
    const made = await passkeyDevice
      .create(await begin().unwrap())
      .catch(explainDeviceError);
    if (!made) return;
    await add(made).unwrap();
    showToast(t('passkeys.added'));
  });
}
