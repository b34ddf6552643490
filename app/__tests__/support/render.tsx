import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Account } from '../../../e2e/support/organization.ts';
import { InputRoot } from '../../src/components/InputRoot';
import { ToastHost } from '../../src/components/ToastHost';
import type { AppStore } from '../../src/store';
import { startApp } from './app';

type Options = { as?: Account };

const Stack = createNativeStackNavigator();

/** Starts the app, signed in `as` someone or as the device remembers, and renders `tree` in it. */
export async function renderWithStore(tree: ReactElement, options?: Options) {
  const store = await startApp(options);
  await render(
    <Provider store={store}>
      <SafeAreaProvider>
        <InputRoot>
          {tree}
          <ToastHost />
        </InputRoot>
      </SafeAreaProvider>
    </Provider>,
  );
  return { store };
}

/** Renders one screen in a stack. Wherever it tries to go is recorded in `navigations`. */
export async function renderScreen(
  Screen: ComponentType<any>,
  { params, ...options }: Options & { params?: object } = {},
) {
  const navigation = createNavigationContainerRef();
  const navigations: { type: string; name?: string; params?: object }[] = [];
  const { store } = await renderWithStore(
    <NavigationContainer
      ref={navigation}
      onUnhandledAction={({ type, payload }) =>
        navigations.push({ type, ...payload })
      }
    >
      <Stack.Navigator>
        <Stack.Screen name="Tested" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { store, navigation, navigations };
}

export async function hookIn<Result>(store: AppStore, hook: () => Result) {
  const wrapper = (props: any) => <Provider store={store} {...props} />;
  return (await renderHook(hook, { wrapper })).result;
}
