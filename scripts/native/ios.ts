import assert from 'node:assert/strict';
import { captures, INFO_PLIST, readText, XCODE_PROJECT } from './tools';

const swift = (name: string): string =>
  readText(`app/ios/PestWatch/${name}.swift`);

export function checkScenes(): string {
  const [delegate] = captures(
    readText(INFO_PLIST),
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g,
  );
  assert.ok(delegate, 'Info.plist names no scene delegate.');
  assert.ok(
    readText(XCODE_PROJECT).includes(`/* ${delegate}.swift in Sources */,`),
    `The Xcode project does not compile ${delegate}.swift.`,
  );
  assert.match(
    swift(delegate),
    new RegExp(
      `class ${delegate}:.*UIWindowSceneDelegate[^]*UIWindow\\(windowScene:`,
    ),
    'The scene delegate makes no window, which leaves the screen blank.',
  );
  assert.match(
    swift('AppDelegate'),
    /didFinishLaunchingWithOptions[^]*rootViewFactory\.view\(/,
    'JavaScript does not start on a background launch, which has no scene.',
  );
  return `${delegate} shows what AppDelegate starts`;
}

export function checkBackgroundWakes(): string {
  const plist = readText(INFO_PLIST);
  const listed = {
    UIBackgroundModes: 'fetch',
    BGTaskSchedulerPermittedIdentifiers: 'com.transistorsoft.fetch',
  };
  for (const [key, value] of Object.entries(listed)) {
    const [list = ''] = captures(
      plist,
      new RegExp(`${key}</key>([^]*?)</array>`, 'g'),
    );
    assert.ok(
      list.includes(`>${value}<`),
      `Info.plist's ${key} lacks ${value}.`,
    );
  }
  assert.match(
    readText('app/index.js'),
    /^onBackgroundWake\(/m,
    'index.js does not listen for wakes, and no screen is mounted during one.',
  );
  return 'permitted, and listened for';
}

export function checkPodTargets(): string {
  assert.match(
    readText('app/ios/Podfile'),
    /min_ios_version_supported\)\s*installer\.pods_project\.targets[^]*'IPHONEOS_DEPLOYMENT_TARGET'\] =/,
    "The Podfile does not raise every pod's target, and Xcode 27 refuses old ones.",
  );
  return 'raised to what React Native supports';
}

/** Xcode 27 has Device Hub in place of the Simulator app. */
export function checkSimulatorLaunch(): string {
  assert.match(
    readText(
      'node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
    ),
    /DeviceHub\.app/,
    '`npm run ios` needs @react-native-community/cli 20.2 or later.',
  );
  return 'the CLI can open Device Hub';
}
