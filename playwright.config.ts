import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const chromium =
  process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  testMatch: '*.spec.ts',
  projects: ['screens', 'real-data'].map(name => ({
    name,
    testDir: `e2e/${name}`,
    outputDir: `test-results/${name}`,
  })),
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: chromium,
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
});
