import { defineConfig } from 'vitest/config';

const BUNDLES = 'bundles/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 600_000,
    hookTimeout: 180_000,
    // One for each stage, so that every test in this folder runs once.
    projects: [
      { extends: true, test: { name: 'bundles', include: [BUNDLES] } },
      { extends: true, test: { name: 'package', exclude: [BUNDLES] } },
    ],
  },
});
