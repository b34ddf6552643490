import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InputRoot } from './src/components/InputRoot';
import { ToastHost } from './src/components/ToastHost';
import './src/i18n';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <InputRoot>
        <StatusBar style="light" />
        <ToastHost />
      </InputRoot>
    </SafeAreaProvider>
  );
}
