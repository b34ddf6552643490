import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootParams } from '../constants/routes';
import { streamPushChannel } from '../effects/streamPush';
import { IdeaDetailScreen } from '../screens/IdeaDetailScreen/IdeaDetailScreen';
import { InboxScreen } from '../screens/InboxScreen/InboxScreen';
import { NewIdeaScreen } from '../screens/NewIdeaScreen/NewIdeaScreen';
import { SearchScreen } from '../screens/SearchScreen/SearchScreen';
import { VerificationQueueScreen } from '../screens/VerificationQueueScreen/VerificationQueueScreen';
import { containerOptions } from './containerOptions';
import { linking } from './linking';
import { PushNotices } from './PushNotices';
import { screenLayout, stackOptions } from './screenOptions';
import { TabNavigation } from './TabNavigation';

const StoryScreen = lazy(async () => ({
  default: (await import('../screens/StoryScreen/StoryScreen')).StoryScreen,
}));

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigation(): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer linking={linking} {...containerOptions}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigation}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="NewIdea"
          component={NewIdeaScreen}
          options={{ title: t('titles.NewIdea') }}
        />
        <Stack.Screen
          name="IdeaDetail"
          component={IdeaDetailScreen}
          options={{ title: t('titles.IdeaDetail') }}
        />
        <Stack.Screen
          name="Story"
          component={StoryScreen}
          options={{ title: t('titles.Story') }}
        />
        <Stack.Screen
          name="VerificationQueue"
          component={VerificationQueueScreen}
          options={{ title: t('titles.VerificationQueue') }}
        />
        <Stack.Screen
          name="Inbox"
          component={InboxScreen}
          options={{ title: t('titles.Inbox') }}
        />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ title: t('titles.Search') }}
        />
      </Stack.Navigator>
      <PushNotices channel={streamPushChannel} />
    </NavigationContainer>
  );
}
