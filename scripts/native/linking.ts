import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import {
  captures,
  inRepo,
  PLATFORMS,
  readText,
  runScript,
  type Platform,
} from './tools';

const PDF_VIEW =
  'node_modules/react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java';

interface Autolinking {
  project: { android: { applicationId: string } };
  dependencies: Record<
    string,
    { platforms: Record<Platform, unknown> } | undefined
  >;
}

function nativeLibraries(): string[] {
  const { dependencies } = JSON.parse(readText('app/package.json')) as {
    dependencies: Record<string, string>;
  };
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(inRepo('node_modules', name, 'android')),
  );
}

export function checkAutolinking(): string {
  const config = JSON.parse(
    runScript('react-native/cli.js', 'config'),
  ) as Autolinking;
  assert.equal(config.project.android.applicationId, 'app.pestwatch');
  const libraries = nativeLibraries();
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert.ok(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}.`,
      );
    }
  }
  return `${libraries.length} libraries on both platforms`;
}

/** `git apply --reverse` succeeds only on files that already have the patch. */
export function checkPatches(): string {
  const patches = globSync('patches/*.patch', { cwd: inRepo() });
  execFileSync('git', ['apply', '--reverse', '--check', ...patches], {
    cwd: inRepo(),
    stdio: 'pipe',
  });
  assert.match(
    readText(PDF_VIEW),
    /void recycle\(\) \{\s*RenderThread\.awaitIdle/,
    'react-native-pdf can close a document while it is being drawn.',
  );
  return `${patches.length} applied`;
}

export function checkCodegen(output: string): string {
  runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...[
      '--path',
      '.',
      '--targetPlatform',
      'all',
      '--outputPath',
      output,
      '--forceOutputPath',
    ],
  );
  const generated = globSync('**', { cwd: output, absolute: true });
  assert.ok(
    generated.some(file => file.endsWith('Spec.java')),
    'Codegen wrote nothing for Android.',
  );
  const providersFile = generated.find(file =>
    file.endsWith('RCTModuleProviders.mm'),
  );
  assert.ok(providersFile, 'Codegen wrote no RCTModuleProviders.mm.');
  assert.ok(
    !captures(readText(providersFile), /@"(\w+)":/g).includes('RNDatePicker'),
    'The date picker is listed as a module provider, which stops iOS debug builds at launch. Run `npx patch-package`.',
  );
  return `${generated.length} files`;
}
