import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {dependencies} from '../../../package.json';
import {assertNone, pathsUnder, reactNative} from './tools';

interface Linked {
  platforms: {ios: object | null; android: {libraryName?: string} | null};
}

function isNativeLibrary(name: string): boolean {
  return (
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'))
  );
}

export function checkLinking(output: string): void {
  const linked: Record<string, Linked> = JSON.parse(
    reactNative('config'),
  ).dependencies;
  const specs = Object.values(linked).flatMap(
    ({platforms}) => platforms.android?.libraryName ?? [],
  );

  for (const platform of ['android', 'ios'] as const) {
    assertNone(
      Object.keys(dependencies)
        .filter(isNativeLibrary)
        .filter(name => !linked[name]?.platforms[platform]),
      `Not linked on ${platform}`,
    );

    const folder = join(output, platform);
    reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
    const headers = pathsUnder(folder, /\.h$/).map(path => basename(path));
    assertNone(
      specs.filter(spec => !headers.includes(`${spec}.h`)),
      `No ${platform} code was generated for`,
    );
  }
}
