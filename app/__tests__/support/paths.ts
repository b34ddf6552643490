import { join } from 'node:path';

// Stands in for scripts/lib/paths.js, whose `import.meta` means something else under Expo.
export const ROOT = join(__dirname, '../../..');
