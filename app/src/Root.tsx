import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { preloadStudio } from './components/media/capture/studioChunk';
import { Splash } from './components/Splash';
import { forgetLink } from './helpers/device/links';
import { useSession } from './hooks/useSession';
import { RootNavigation } from './navigations/RootNavigation';
import { SignInNavigation } from './navigations/SignInNavigation';
import { ServerLinkPrompt } from './screens/WelcomeScreen/ServerLinkPrompt';

export function Root(): ReactElement {
  const { status, notice } = useSession();

  // An expired session comes back to its page. After a sign-out the next person starts on the Feed.
  const previous = useRef(status);
  useEffect(() => {
    if (previous.current === 'signedIn' && status === 'signedOut' && !notice)
      forgetLink();
    previous.current = status;
  }, [status, notice]);

  // The camera and Sign out must work offline, also in a browser that has no service worker.
  useEffect(() => {
    if (Platform.OS !== 'web' || status !== 'signedIn') return;
    preloadStudio();
    import('./screens/ProfileScreen/ProfileScreen').catch(() => undefined);
  }, [status]);

  if (status === 'loading') return <Splash />;
  return (
    <>
      {status === 'signedIn' ? <RootNavigation /> : <SignInNavigation />}
      <ServerLinkPrompt />
    </>
  );
}
