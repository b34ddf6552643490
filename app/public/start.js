// Runs before the app, and says so if the app fails to start. It is a file of its own because the
// content security policy allows no inline script, and it keeps to syntax that old browsers read.
(function () {
  const notice = document.getElementById('not-started');

  function sayIfNotStarted() {
    if (getComputedStyle(notice).display === 'none') return;
    notice.querySelector('h1').textContent = 'Frontline Ideas could not start';
    notice.setAttribute('role', 'alert');
    // Nobody stands at a wall screen to press Reload.
    if (location.pathname === '/wall') {
      setTimeout(location.reload.bind(location), 30000);
      return;
    }
    // The app lets a new release take over, which a broken release never gets to do.
    if (!navigator.serviceWorker) return;
    navigator.serviceWorker.ready.then(function (workers) {
      if (workers.waiting)
        workers.waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }

  // The error of a script that fails to load does not bubble.
  addEventListener(
    'error',
    function (event) {
      if (event.target === window || event.target.tagName === 'SCRIPT')
        sayIfNotStarted();
    },
    true,
  );
  addEventListener('unhandledrejection', sayIfNotStarted);
})();
