import assert from 'node:assert/strict';
import {name as appName} from '../../../app.json';
import {LANGUAGES} from '../../../models/language';
import {assertNone, captures, pathsUnder, readText, readXml} from './tools';

const MAIN = 'android/app/src/main';

/** As `type/name`: a file's own name, or those that it declares. */
function resourcesIn(path: string): string[] {
  return path.includes('/res/values')
    ? Array.from(
        readXml(path).matchAll(/<(\w+) name="(\w+)"/g),
        ([, type, name]) => `${type}/${name}`,
      )
    : [path.replace(/^.*\/res\/([a-z]+).*\/(\w+)\.\w+$/, '$1/$2')];
}

export function checkAndroidProject(): void {
  const resources = pathsUnder(`${MAIN}/res`, /\.\w+$/).flatMap(resourcesIn);
  assertNone(
    pathsUnder(MAIN, /\.xml$/)
      .flatMap(path => captures(readXml(path), /[">]@(\w+\/\w+)/g))
      // AppCompat brings those named abc_.
      .filter(used => !resources.includes(used) && !used.includes('/abc_')),
    'No such resource',
  );

  assert.deepEqual(
    captures(readXml(`${MAIN}/res/xml/locale_config.xml`), /name="(\w+)"/g),
    LANGUAGES,
  );

  const kotlin = pathsUnder(MAIN, /\.kt$/).map(readText).join('\n');
  assertNone(
    [
      ...captures(
        readXml(`${MAIN}/AndroidManifest.xml`),
        /name="\.(\w+)"/g,
      ).map(name => `class ${name} `),
      `"${appName}"`,
      'jsMainModulePath = "dev/index"',
    ].filter(code => !kotlin.includes(code)),
    'The Kotlin source lacks',
  );
}
