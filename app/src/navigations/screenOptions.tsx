import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { BlankHeader, Header } from '../components/Header';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { useIsSplit } from '../components/useIsWide';
import { useOnline } from '../hooks/useOnline';
import { useAppSelector } from '../hooks/useStore';
import { colors } from '../theme';
import { WhileFocused } from './WhileFocused';
import { WhoIsSignedIn } from './WhoIsSignedIn';

const IN_LIST_PANE = ['Feed', 'Inbox'];
const FULL_WIDTH = ['Board', 'Huddle', 'Impact', 'VerificationQueue'];

export function ScreenHeader({
  screen,
  ...props
}: ComponentProps<typeof Header> & { screen: string }): ReactElement {
  const online = useOnline();
  const isSplit = useIsSplit();
  // Screens below the top one stay mounted, and must not each announce it.
  const focused = useIsFocused();
  const isShared = useAppSelector(
    ({ session }) => session.deviceToken !== null && session.user !== null,
  );
  const fullWidth = isSplit && FULL_WIDTH.includes(screen);
  return (
    <WhileFocused>
      {isSplit && IN_LIST_PANE.includes(screen) ? (
        <BlankHeader />
      ) : (
        <Header {...props} fullWidth={fullWidth} />
      )}
      {isShared && <WhoIsSignedIn fullWidth={fullWidth} />}
      {!online && focused && <OfflineBanner />}
    </WhileFocused>
  );
}

/** The `screenOptions` of every stack. */
export const stackOptions: NativeStackNavigationOptions = {
  contentStyle: { backgroundColor: colors.page },
  // Otherwise a browser takes the screen below out of the layout, and its list loses its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  header: ({ options, back, navigation, route }) => (
    <ScreenHeader
      screen={route.name}
      title={options.title ?? ''}
      onBack={back && navigation.goBack}
      actions={options.headerRight?.({ canGoBack: back !== undefined })}
    />
  ),
};

/** The `screenLayout` of every navigator. */
export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <WhileFocused fill>
      <ScreenBoundary>{children}</ScreenBoundary>
    </WhileFocused>
  );
}
