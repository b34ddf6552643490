import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Programs and caches that the launcher fetched or made. Git ignores it. */
export const TOOLS = join(ROOT, '.tools');
