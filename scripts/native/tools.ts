import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const XCODE_PROJECT = 'app/ios/PestWatch.xcodeproj/project.pbxproj';
export const INFO_PLIST = 'app/ios/PestWatch/Info.plist';

export const inRepo = (...parts: string[]): string =>
  path.resolve(import.meta.dirname, '../..', ...parts);

export const readText = (...parts: string[]): string =>
  readFileSync(inRepo(...parts), 'utf8');

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);

/** Runs a library's script from the app's folder, as Gradle and CocoaPods do. */
export function runScript(script: string, ...args: string[]): string {
  return execFileSync(
    process.execPath,
    [inRepo('node_modules', script), ...args],
    {
      cwd: inRepo('app'),
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: 64 * 1024 * 1024,
    },
  );
}
