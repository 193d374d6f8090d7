import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {PBXFileReference, XcodeProject} from '@bacons/xcode';
import fontkit from '@pdf-lib/fontkit';
import {name as appName, version} from '../../../app.json';
import {LANGUAGES} from '../../../models/language';
import {assertNone, captures, pathsUnder, readText, readXml} from './tools';

const APP = 'ios/Leadline';
const FONTS = pathsUnder('assets/fonts', /\.ttf$/);

function assertHolds(path: string, parts: string[]): void {
  const text = readText(path);
  assertNone(
    parts.filter(part => !text.includes(part)),
    `${path} lacks`,
  );
}

function checkFiles(project: XcodeProject): void {
  const listed = Array.from(project.values())
    .filter(object => PBXFileReference.is(object))
    .filter(({props}) => props.sourceTree === '<group>')
    .map(({props}) => join('ios', props.path ?? ''))
    // `pod install` writes these.
    .filter(path => !path.includes('Pods-Leadline'));
  const images = pathsUnder(APP, /Contents\.json$/).flatMap(path =>
    captures(readText(path), /"filename" ?: "(.+)"/g).map(image =>
      join(dirname(path), image),
    ),
  );
  assertNone(
    [...listed, ...images].filter(path => !existsSync(path)),
    'No such file',
  );
  assertNone(
    [
      ...FONTS,
      ...pathsUnder(APP, /\.(swift|storyboard|xcprivacy)$/),
      ...LANGUAGES.map(code => `${APP}/${code}.lproj/InfoPlist.strings`),
    ].filter(path => !listed.includes(path)),
    'Not in the Xcode project',
  );
}

function checkLanguages(project: XcodeProject): void {
  const {knownRegions} = project.rootObject.props;
  assertNone(
    LANGUAGES.filter(code => !knownRegions.includes(code)),
    'Not a known region',
  );
  const prompts = captures(
    readText(`${APP}/Info.plist`),
    /<key>(\w+UsageDescription)</g,
  ).map(key => `"${key}" = "`);
  for (const code of LANGUAGES) {
    assertHolds(`${APP}/${code}.lproj/InfoPlist.strings`, prompts);
  }
}

function checkFonts(): void {
  assertHolds(
    `${APP}/Info.plist`,
    FONTS.map(path => basename(path)),
  );
  // iOS finds a font by its PostScript name, and Android by its file's name.
  assertNone(
    FONTS.filter(
      path =>
        fontkit.create(readFileSync(path)).postscriptName !==
        basename(path, '.ttf'),
    ),
    'Not named after its PostScript name',
  );
}

export function checkIosProject(): void {
  const project = XcodeProject.open(`${APP}.xcodeproj/project.pbxproj`);
  pathsUnder(APP, /\.(plist|storyboard|xcprivacy)$/).forEach(readXml);
  checkFiles(project);
  checkLanguages(project);
  checkFonts();
  assertHolds(`${APP}.xcconfig`, [`MARKETING_VERSION = ${version}\n`]);
  assertHolds(`${APP}/AppDelegate.swift`, ['forBundleRoot: "dev/index"']);
  assertHolds(`${APP}/SceneDelegate.swift`, [`"${appName}"`]);
}
