import { t } from 'i18next';
import { showToast } from '../toast';

const UPDATE_CHECK_MS = 60 * 60 * 1000;

function followReleases(
  registration: ServiceWorkerRegistration,
  isInUse: () => boolean,
) {
  const activate = () =>
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });

  function offer() {
    if (!registration.waiting) return;
    if (!isInUse()) return activate();
    showToast(t('sync.newVersion'), 'info', {
      label: t('sync.reload'),
      onPress: activate,
    });
  }

  const watchInstall = () =>
    registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();
  activate();

  const check = () => registration.update().catch(() => undefined);
  void check();
  setInterval(() => check().then(offer), UPDATE_CHECK_MS);
}

/**
 * Lets the browser client start without a network. A new release downloads in the background and
 * takes over at once if the page is untouched, and otherwise on request or at the next start.
 */
export function keepClientOffline(): void {
  // Browsers offer service workers on HTTPS and localhost only.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  let isInUse = false;
  for (const input of ['pointerdown', 'keydown']) {
    addEventListener(input, () => (isInUse = true), {
      once: true,
      capture: true,
    });
  }

  // Reload only when a worker replaces another, since then the page's scripts are out of date.
  let hasWorker = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (hasWorker) location.reload();
    hasWorker = true;
  });

  void workers.ready.then((registration) =>
    followReleases(registration, () => isInUse),
  );
  // Offline this fails, and the worker that is installed goes on serving.
  workers.register('/app/sw.js', { scope: '/' }).catch(() => undefined);
}
