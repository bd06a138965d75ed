import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Left alone, a machine with two cores gets one worker.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    include: ['test/{unit,server}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    // Guards against a hang. Speed is the benchmark's business.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
