import { lazy, Suspense, type ComponentType } from 'react';
import { Splash } from '../../components/Splash';
import { reloadWhenServed } from './reloading';

// Nobody stands at a wall to press Reload.
const WallScreen = lazy(() =>
  import('../qrScreens.web').then(
    (loaded) => ({ default: loaded.WallScreen }),
    () => reloadWhenServed().then(() => ({ default: Splash })),
  ),
);

function Wall() {
  return (
    <Suspense fallback={<Splash />}>
      <WallScreen />
    </Suspense>
  );
}

export function wallRoot(): ComponentType | undefined {
  if (location.pathname !== '/wall') return undefined;
  // A new link for the same team differs only after the #, which by itself loads nothing.
  addEventListener('hashchange', () => location.reload());
  return Wall;
}
