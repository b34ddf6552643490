// Builds the browser client if it is stale. `--fast` skips minifying and compressing.
import { needWebClient } from './lib/webClient.js';

await needWebClient({ fast: process.argv.includes('--fast') });
