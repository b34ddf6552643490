import { shallowEqual } from 'react-redux';
import {
  serverChosen,
  signOutAsked,
  type SessionState,
} from '../reducers/session.reducer';
import { useAppDispatch, useAppSelector } from './useStore';

type SessionControls = Pick<SessionState, 'status' | 'server' | 'notice'> & {
  /** Works offline too. Unsent work stays on the device for this person. */
  signOut: () => void;
  /** Takes what `parseServerAddress` gave, once confirmed. Another server signs the person out. */
  chooseServer: (server: string) => void;
};

export function useSession(): SessionControls {
  const dispatch = useAppDispatch();
  const session = useAppSelector(
    ({ session: { status, server, notice } }) => ({ status, server, notice }),
    shallowEqual,
  );
  return {
    ...session,
    signOut: () => dispatch(signOutAsked()),
    chooseServer: (server) => dispatch(serverChosen(server)),
  };
}
