import { registerRootComponent } from 'expo';
import { App } from './App';
import { inLanguage } from './src/components/inLanguage';
import { fitPageAboveKeyboard } from './src/helpers/device/page';
import { keepClientOffline } from './src/helpers/device/serviceWorker';
import { wallRoot } from './src/screens/WallScreen/wallRoot';

// A wall screen starts no store and no service worker, so it touches nobody's session in its browser.
const Wall = wallRoot();
registerRootComponent(inLanguage(Wall ?? App));
if (!Wall) {
  keepClientOffline();
  fitPageAboveKeyboard();
}
