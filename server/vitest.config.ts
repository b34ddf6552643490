import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/template.ts',
    setupFiles: 'test/oneConnection.ts',
    // Generous, because starting a database on a busy machine is slow. The benchmarks judge speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
