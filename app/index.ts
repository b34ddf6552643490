import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepClientOffline } from './src/helpers/device/serviceWorker';

registerRootComponent(App);
keepClientOffline();
