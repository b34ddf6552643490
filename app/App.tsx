import './src/i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { InputRoot } from './src/components/InputRoot';
import { ScreenBoundary } from './src/components/ScreenBoundary';
import { ToastHost } from './src/components/ToastHost';
import { askToKeepStorage } from './src/helpers/device/page';
import { Root } from './src/Root';
import { createStore } from './src/store';

function startStore() {
  const store = createStore();
  // Not before someone has work to lose, because Firefox puts the question to them.
  const stopWaiting = store.subscribe(() => {
    if (store.getState().session.status !== 'signedIn') return;
    stopWaiting();
    askToKeepStorage();
  });
  return store;
}

/** Android may mount the app again within one run, and there must be only one store. */
let onlyStore: ReturnType<typeof startStore> | undefined;
const getStore = () => (onlyStore ??= startStore());

export function App(): ReactElement {
  return (
    <Provider store={getStore()}>
      <SafeAreaProvider>
        <InputRoot>
          <StatusBar style="light" />
          <ScreenBoundary>
            <Root />
          </ScreenBoundary>
          <ToastHost />
        </InputRoot>
      </SafeAreaProvider>
    </Provider>
  );
}
