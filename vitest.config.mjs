import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{unit,server}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // Guards against a hang. Speed is the benchmark's business.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
