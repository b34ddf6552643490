import startServer from '../../../e2e/support/globalSetup.ts';

// PGlite does not load inside Jest, so the tests share one real server process.
export default async function start() {
  globalThis.stopServer = await startServer();
}
