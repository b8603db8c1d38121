import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout = 60_000) => ({
  test: { name, include, testTimeout, hookTimeout: testTimeout },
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
