import './src/i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { InputRoot } from './src/components/InputRoot';
import { ToastHost } from './src/components/ToastHost';
import { Root } from './src/Root';
import { createStore } from './src/store';

const store = createStore();

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <InputRoot>
          <StatusBar style="light" />
          <Root />
          <ToastHost />
        </InputRoot>
      </SafeAreaProvider>
    </Provider>
  );
}
