import '@shopify/flash-list/jestSetup';
import { cleanup, configure } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { client } from '../../src/api/client';
import '../../src/i18n';
import { ios } from './iosModal';
import { phoneFetch } from './network';
import { node } from './nodeGlobals';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./iosModal').Modal,
}));
jest.mock('expo/fetch', () => ({ fetch: require('./network').phoneFetch }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
);

/** Like a phone's, it takes a file as `{ uri, name, type }`. */
class PhoneFormData extends node.FormData {
  append(name: string, value: any) {
    if (!value?.uri) return super.append(name, value);
    const bytes = readFileSync(value.uri.replace('file://', ''));
    super.append(name, new Blob([bytes], { type: value.type }), value.name);
  }
}

Object.assign(globalThis, { fetch: node.fetch, FormData: PhoneFormData });
client.defaults.adapter = 'fetch';
client.defaults.env = { fetch: phoneFetch, FormData: PhoneFormData };

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so its replies cannot be wrapped in `act`.
const logError = console.error;
console.error = (...parts) => {
  if (!/act\(/.test(String(parts[0]))) logError(...parts);
};

afterEach(async () => {
  const faults = ios.takeFaults();
  await cleanup();
  ios.reset();
  // Loaded this late, the app's modules can still be mocked by a test file.
  await jest.requireActual('./app').resetPhone();
  expect(faults).toEqual([]);
});
