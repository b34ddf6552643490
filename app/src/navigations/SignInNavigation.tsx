import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBoundary } from '../components/ScreenBoundary';
import type { SignInParams } from '../constants/routes';
import { useDeviceToken } from '../hooks/useDeviceToken';
import { NotSetUpScreen } from '../screens/NotSetUpScreen/NotSetUpScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen/WelcomeScreen';
import { containerOptions } from './containerOptions';
import { signInLinking } from './linking';
import { screenLayout, stackOptions } from './screenOptions';

const LockScreen = lazy(async () => ({
  default: (await import('../screens/WelcomeScreen/floorSignIn')).LockScreen,
}));

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInNavigation(): ReactElement {
  const { t } = useTranslation();
  const deviceToken = useDeviceToken();
  if (deviceToken)
    return (
      <ScreenBoundary>
        <LockScreen deviceToken={deviceToken} />
      </ScreenBoundary>
    );
  return (
    <NavigationContainer linking={signInLinking} {...containerOptions}>
      <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{ title: t('titles.Welcome'), headerShown: false }}
        />
        <Stack.Screen
          name="NotSetUp"
          component={NotSetUpScreen}
          options={{ title: t('titles.NotSetUp') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
