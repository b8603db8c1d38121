import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const chromium =
  process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();

const UNWANTED_FEATURES = [
  // Chromium loads its address bar's pop-ups for every new profile, which takes over a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  'WebUIReloadButton',
  // This list replaces Playwright's own, which turns these off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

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
      args: [
        '--disable-quic',
        '--disable-gpu',
        `--disable-features=${UNWANTED_FEATURES.join()}`,
      ],
    },
  },
});
