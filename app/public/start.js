// Runs before the app, and says so if the app fails to start. It is a file of its own because the
// content security policy allows no inline script, and it keeps to syntax that old browsers read.
(function () {
  const notice = document.getElementById('not-started');

  // No catalog can be loaded yet. English is in index.html.
  const WORDS = {
    en: { failed: 'Frontline Ideas could not start' },
    es: {
      failed: 'Frontline Ideas no pudo abrir',
      h1: 'Frontline Ideas está tardando en abrir',
      p: 'Revisa tu conexión. Lo que no has enviado está guardado.',
      a: 'Volver a cargar',
    },
  };
  let tags = navigator.languages || [];
  try {
    tags = [localStorage.getItem('frontline:language') || ''].concat(tags);
  } catch (_blocked) {
    // The browser's languages will do.
  }
  const language =
    tags
      .map(function (tag) {
        return tag.slice(0, 2);
      })
      .filter(function (code) {
        return WORDS[code];
      })[0] || 'en';
  const words = WORDS[language];
  document.documentElement.lang = language;
  ['h1', 'p', 'a'].forEach(function (tag) {
    if (words[tag]) notice.querySelector(tag).textContent = words[tag];
  });

  function sayIfNotStarted() {
    if (getComputedStyle(notice).display === 'none') return;
    notice.querySelector('h1').textContent = words.failed;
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
