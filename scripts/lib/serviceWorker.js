import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Adds the worker that lets the exported client start offline. It holds the client's own files
 * and never a reply of the API, which belongs to one person.
 * @param {string} folder
 */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,ico,webmanifest}'],
    // The default leaves out node_modules, under which Expo exports the icon font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    modifyURLPrefix: { '': '/app/' },
    // A name with a hash can come from the browser's cache, without a second download.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/app/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/.*|\?.*)?|\?.*)?$/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
