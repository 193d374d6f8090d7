import assert from 'node:assert/strict';
import {join, relative} from 'node:path';
import {assertNone, reactNative, readText, run} from './tools';

type Platform = 'android' | 'ios';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

/** Gives the paths of the modules that went in. */
export function bundle(
  entry: string,
  platform: Platform,
  file: string,
): string[] {
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    // As in a release build. The debug entry takes the same flags, and so reuses Metro's cache.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const map: {sources: string[]} = JSON.parse(readText(`${file}.map`));
  const modules = map.sources.map(path => relative('.', path));
  assert(modules.includes('App.tsx'), `${entry} does not load App.tsx.`);
  return modules;
}

export const LICENCES_FILE = 'assets/licences.json';

/** The folder of each package that the modules come from, by its name. */
export function packagesOf(modules: string[]): Map<string, string> {
  return new Map(
    modules.flatMap(path => {
      const [folder, name] =
        /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path) ?? [];
      return folder && name ? [[name, folder]] : [];
    }),
  );
}

export function checkReleaseBundle(platform: Platform, output: string): void {
  const file = join(output, `release.${platform}.js`);
  const modules = bundle('index.js', platform, file);
  const credited: Array<{name: string}> = JSON.parse(readText(LICENCES_FILE));
  assertNone(
    [...packagesOf(modules).keys()].filter(
      name => !credited.some(entry => entry.name === name),
    ),
    'Run `npm run licences` to credit',
  );
  assertNone(
    modules.filter(path => /^(bench|dev|server|test)\//.test(path)),
    'These must not ship',
  );
  run(HERMESC, '-emit-binary', '-O', '-w', `-out=${file}.hbc`, file);
}

export function checkDebugBundle(platform: Platform, output: string): void {
  bundle('dev/index.js', platform, join(output, `debug.${platform}.js`));
}
