import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { missingOnPhones } from './missingOnPhones';
import { inRepo, readText, runScript, type Platform } from './tools';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Browser code bundles without complaint, and fails only once a phone runs it. */
const BROWSER_ONLY =
  /\.web\.tsx?$|node_modules\/(react-dom|react-native-web|idb-keyval)\//;

const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(2)} MB`;

/** The map page runs in a web view, and libraries test for what they use. */
const NOT_OURS = /node_modules|\.generated\./;

function browserOnlyCode(sourceMap: string): string[] {
  const { sources, sourcesContent } = JSON.parse(readText(sourceMap)) as {
    sources: string[];
    sourcesContent: string[];
  };
  return sources.flatMap((file, index) => {
    if (BROWSER_ONLY.test(file)) return file;
    if (NOT_OURS.test(file)) return [];
    return missingOnPhones(sourcesContent[index] ?? '').map(
      use => `${file}: ${use}`,
    );
  });
}

export function checkBundle(platform: Platform, output: string): string {
  const bundle = path.join(output, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = path.join(output, `${platform}.hbc`);

  runScript(
    'react-native/cli.js',
    ...[
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
    ],
    ...['--bundle-output', bundle, '--sourcemap-output', sourceMap],
    ...['--assets-dest', path.join(output, `${platform}-assets`)],
  );
  assert.deepEqual(browserOnlyCode(sourceMap), []);

  const hermesc = HERMESC[process.platform];
  assert.ok(hermesc, `Hermes has no compiler for ${process.platform}.`);
  execFileSync(inRepo('node_modules/hermes-compiler/hermesc', hermesc), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  return `${megabytes(bundle)} of JavaScript, ${megabytes(bytecode)} of Hermes bytecode`;
}
