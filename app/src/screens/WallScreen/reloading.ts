import { fetchWallPage } from '../../api/wall';
import { wait } from '../../helpers/wait';

const CHECK_MS = 60_000;

/** Every release names its scripts by their content. */
function scriptsOfServedPage(html: string): string[] {
  const page = new DOMParser().parseFromString(html, 'text/html');
  // A guest Wi-Fi's login page is no release.
  return page.getElementById('not-started') ? scriptsOf(page) : [];
}

function scriptsOf(page: Document): string[] {
  return Array.from(page.scripts, (script) => script.getAttribute('src') ?? '');
}

async function fetchScripts(): Promise<string[]> {
  return scriptsOfServedPage(await fetchWallPage(location.origin));
}

/** Loads the page again once the server has another release. */
export function followReleases(signal: AbortSignal): void {
  const running = scriptsOf(document);
  const timer = setInterval(async () => {
    const served = await fetchScripts();
    if (served.some((script) => !running.includes(script))) location.reload();
  }, CHECK_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}

/** A reload without a server would leave the browser's error page on the wall. */
export async function reloadWhenServed(): Promise<void> {
  do await wait(CHECK_MS);
  while ((await fetchScripts()).length === 0);
  location.reload();
}
