import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout = 60_000) => ({
  // Every test has its own server, and isolating files would load the server's code again for each.
  test: {
    name,
    include,
    testTimeout,
    hookTimeout: testTimeout,
    isolate: false,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('contract', ['contract/**/*.test.ts']),
      project('server', ['server/**/*.test.ts']),
      project('sync', ['e2e/sync/**/*.test.ts'], 600_000),
      project('real-data', ['e2e/real-data/**/*.test.ts'], 180_000),
      project('operations', ['e2e/operations/**/*.test.ts'], 600_000),
    ],
  },
});
