import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { captures, inRepo, readText, XCODE_PROJECT, INFO_PLIST } from './tools';

const ANDROID_MAIN = 'app/android/app/src/main';

function gradlePaths(): string[] {
  return globSync('app/android/{,app/}*.gradle', { cwd: inRepo() }).flatMap(
    file =>
      captures(readText(file), /"(?:\$rootDir\/)?(\.\.\/[^"]+)"/g).map(named =>
        inRepo(path.dirname(file), named),
      ),
  );
}

function iosPaths(): string[] {
  const project = readText(XCODE_PROJECT);
  const fromIos = createRequire(inRepo('app/ios/Podfile'));
  return [
    ...captures(project, /path = "?([^";]+)"?; sourceTree = "<group>"/g)
      // `pod install` writes these.
      .filter(named => !named.startsWith('Target Support Files'))
      .map(named => inRepo('app/ios', named)),
    ...captures(project, /\$REACT_NATIVE_PATH\/([\w/.-]+)/g).map(named =>
      inRepo('node_modules/react-native', named),
    ),
    ...captures(readText('app/ios/Podfile'), /"(react-native\/[^"]+)"/g).map(
      named => fromIos.resolve(named),
    ),
    ...globSync('app/ios/PestWatch/**/Contents.json', {
      cwd: inRepo(),
    }).flatMap(file =>
      captures(readText(file), /"filename": "([^"]+)"/g).map(named =>
        inRepo(path.dirname(file), named),
      ),
    ),
  ];
}

export function checkPaths(): string {
  const paths = [...gradlePaths(), ...iosPaths()];
  assert.deepEqual(
    paths.filter(named => !existsSync(named)),
    [],
  );
  return `${paths.length} exist`;
}

export function checkAndroidResources(): string {
  const cwd = inRepo(ANDROID_MAIN);
  const xml = globSync('**/*.xml', { cwd })
    .map(file => readText(ANDROID_MAIN, file))
    .join('\n');
  const defined = new Set([
    ...globSync('res/*/*', { cwd }).map(file =>
      file.replace(/^res\/(\w+)[^/]*\/(\w+).*/, '$1/$2'),
    ),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ]);
  const used = [
    // AppCompat's own resources begin with abc_.
    ...captures(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...captures(
      readText('app/device/notifications.ts'),
      /smallIcon: '(\w+)'/g,
    ).map(name => `drawable/${name}`),
  ];
  assert.deepEqual(
    used.filter(name => !defined.has(name)),
    [],
  );
  return `${used.length} references resolve`;
}

/** iOS loads only the fonts that Info.plist lists, and only if the project or a pod ships them. */
export function checkFonts(): string {
  const listed = captures(readText(INFO_PLIST), /<string>(.+\.ttf)</g);
  const copied = captures(
    readText(XCODE_PROJECT),
    /\/\* (\S+\.ttf) in Resources \*\/,/g,
  );
  const fontsIn = (pattern: string): string[] =>
    globSync(pattern, { cwd: inRepo() }).map(file => path.basename(file));
  const iconFonts = fontsIn(
    'node_modules/@react-native-vector-icons/*/fonts/*.ttf',
  );

  assert.deepEqual(
    copied.toSorted(),
    fontsIn('app/assets/fonts/*.ttf').toSorted(),
  );
  assert.deepEqual(
    listed.filter(font => !iconFonts.includes(font)).toSorted(),
    copied.toSorted(),
  );
  return `${listed.length} listed and shipped`;
}
