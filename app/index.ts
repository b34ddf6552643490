import { registerRootComponent } from 'expo';
import { App } from './App';
import { keepClientOffline } from './src/helpers/serviceWorker';

registerRootComponent(App);
keepClientOffline();
