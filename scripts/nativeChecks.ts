// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './native/bundles';
import {
  checkBackgroundWakes,
  checkPodTargets,
  checkScenes,
  checkSimulatorLaunch,
} from './native/ios';
import { checkPatches, checkAutolinking, checkCodegen } from './native/linking';
import { checkAndroidResources, checkFonts, checkPaths } from './native/paths';

const output = mkdtempSync(path.join(tmpdir(), 'pestwatch-native-'));

const checks: Record<string, () => string> = {
  'Named paths': checkPaths,
  'Android resources': checkAndroidResources,
  Fonts: checkFonts,
  'iOS scenes': checkScenes,
  'Background wakes': checkBackgroundWakes,
  'Pod targets': checkPodTargets,
  'Simulator launch': checkSimulatorLaunch,
  Patches: checkPatches,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(path.join(output, 'codegen')),
  'Android bundle': () => checkBundle('android', output),
  'iOS bundle': () => checkBundle('ios', output),
};

for (const [name, check] of Object.entries(checks)) {
  try {
    console.log(`ok    ${name}: ${check()}`);
  } catch (error) {
    console.error(
      `FAIL  ${name}: ${error instanceof Error ? error.message : error}`,
    );
    process.exitCode = 1;
  }
}

rmSync(output, { recursive: true });
