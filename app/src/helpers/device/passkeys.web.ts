import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type { PasskeyDevice } from './passkeys.types';

// A passkey belongs to a host name.
const IP_ADDRESS = /^([\d.]+|\[.*\])$/;

function nullIfCancelled(error: Error): null {
  if (error.name === 'NotAllowedError' || error.name === 'AbortError')
    return null;
  throw error;
}

export const passkeyDevice: PasskeyDevice = {
  isAvailable: (server) =>
    browserSupportsWebAuthn() && !IP_ADDRESS.test(new URL(server).hostname),
  create: (optionsJSON) =>
    startRegistration({ optionsJSON }).catch(nullIfCancelled),
  get: (optionsJSON) =>
    startAuthentication({ optionsJSON }).catch(nullIfCancelled),
};
