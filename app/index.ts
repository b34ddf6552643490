import { registerRootComponent } from 'expo';
import { App } from './App';
import { fitPageAboveKeyboard } from './src/helpers/device/page';
import { keepClientOffline } from './src/helpers/device/serviceWorker';

registerRootComponent(App);
keepClientOffline();
fitPageAboveKeyboard();
