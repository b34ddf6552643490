import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Header } from '../components/Header';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { useOnline } from '../hooks/useOnline';
import { colors } from '../theme';
import { WhileFocused } from './WhileFocused';

export function ScreenHeader(
  props: ComponentProps<typeof Header>,
): ReactElement {
  const online = useOnline();
  // Screens below the top one stay mounted, and must not each announce it.
  const focused = useIsFocused();
  return (
    <WhileFocused>
      <Header {...props} />
      {!online && focused && <OfflineBanner />}
    </WhileFocused>
  );
}

/** The `screenOptions` of every stack. */
export const stackOptions: NativeStackNavigationOptions = {
  contentStyle: { backgroundColor: colors.page },
  // Otherwise a browser takes the screen below out of the layout, and its list loses its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  header: ({ options, back, navigation }) => (
    <ScreenHeader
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
