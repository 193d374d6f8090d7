import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidProject} from './native/android-project';
import {checkDebugBundle, checkReleaseBundle} from './native/bundles';
import {checkIosProject} from './native/ios-project';
import {checkLinking} from './native/linking';

const output = mkdtempSync(join(tmpdir(), 'leadline-native-'));

const CHECKS: Record<string, () => void> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Autolinking and codegen': () => checkLinking(output),
  'Android release bundle': () => checkReleaseBundle('android', output),
  'iOS release bundle': () => checkReleaseBundle('ios', output),
  'Android debug entry': () => checkDebugBundle('android', output),
  'iOS debug entry': () => checkDebugBundle('ios', output),
};

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    check();
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error}`);
    process.exitCode = 1;
  }
}
rmSync(output, {recursive: true});
