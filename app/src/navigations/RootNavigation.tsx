import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenBand } from '../components/media/fullScreenBand';
import type { RootParams } from '../constants/routes';
import { streamPushChannel } from '../effects/live/streamPush';
import { useDeviceToken } from '../hooks/useDeviceToken';
import {
  IdeaDetailScreen,
  InboxScreen,
  OrderScreen,
  preloadScreens,
  SearchScreen,
  VerificationQueueScreen,
} from '../screens/laterScreensChunk';
import { AlreadyFixedScreen } from '../screens/NewIdeaScreen/AlreadyFixedScreen';
import { NewIdeaScreen } from '../screens/NewIdeaScreen/NewIdeaScreen';
import { ScannedCardPrompt } from '../screens/WelcomeScreen/ScannedCardPrompt';
import { BesideRail } from './BesideRail';
import { containerOptions } from './containerOptions';
import { linking, sharedLinking } from './linking';
import { PushNotices } from './PushNotices';
import { ReporterProvider } from './ReporterProvider';
import { screenLayout, stackOptions } from './screenOptions';
import { TabNavigation } from './TabNavigation';
import { WhoIsSignedIn } from './WhoIsSignedIn';

const StoryScreen = lazy(async () => ({
  default: (await import('../screens/qrScreens')).StoryScreen,
}));
const BoardScreen = lazy(async () => ({
  default: (await import('../screens/BoardScreen/BoardScreen')).BoardScreen,
}));
const HuddleScreen = lazy(async () => ({
  default: (await import('../screens/HuddleScreen/HuddleScreen')).HuddleScreen,
}));
const OrderToSettleScreen = lazy(async () => ({
  default: (await import('../screens/AdminScreen/rewards/OrderToSettleScreen'))
    .OrderToSettleScreen,
}));

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigation(): ReactElement {
  const { t } = useTranslation();
  useEffect(preloadScreens, []);
  const deviceToken = useDeviceToken();
  // A shared device must be able to lock while it is offline.
  useEffect(() => {
    if (deviceToken)
      import('../screens/WelcomeScreen/floorSignIn').catch(() => undefined);
  }, [deviceToken]);

  return (
    <ReporterProvider>
      <FullScreenBand value={deviceToken && <WhoIsSignedIn fullWidth isBare />}>
        <NavigationContainer
          linking={deviceToken ? sharedLinking : linking}
          {...containerOptions}
        >
          <Stack.Navigator
            layout={({ state, children }) => (
              <BesideRail state={state}>{children}</BesideRail>
            )}
            screenLayout={screenLayout}
            screenOptions={({ route: { name } }) =>
              name === 'Tabs'
                ? { ...stackOptions, headerShown: false }
                : { ...stackOptions, title: t(`titles.${name}`) }
            }
          >
            <Stack.Screen name="Tabs" component={TabNavigation} />
            <Stack.Screen name="NewIdea" component={NewIdeaScreen} />
            <Stack.Screen name="AlreadyFixed" component={AlreadyFixedScreen} />
            <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
            <Stack.Screen name="Story" component={StoryScreen} />
            <Stack.Screen
              name="VerificationQueue"
              component={VerificationQueueScreen}
            />
            <Stack.Screen name="Board" component={BoardScreen} />
            <Stack.Screen name="Huddle" component={HuddleScreen} />
            <Stack.Screen name="Inbox" component={InboxScreen} />
            <Stack.Screen name="Order" component={OrderScreen} />
            <Stack.Screen
              name="OrderToSettle"
              component={OrderToSettleScreen}
            />
            <Stack.Screen name="Search" component={SearchScreen} />
          </Stack.Navigator>
          <PushNotices channel={streamPushChannel} />
        </NavigationContainer>
      </FullScreenBand>
      <ScannedCardPrompt />
    </ReporterProvider>
  );
}
