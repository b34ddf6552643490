#!/usr/bin/env node
// The installed command. It checks Node before loading code that an old one cannot read.
import { NODE_ADVICE, nodeIsRecent } from './lib/nodeVersion.js';

if (!nodeIsRecent) {
  console.error(NODE_ADVICE);
  process.exit(1);
}
await import(new URL('../dist/server/src/main.js', import.meta.url).href);
