import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {bundle, LICENCES_FILE, packagesOf} from './native/bundles';
import {readText} from './native/tools';

/** The font ships as files, not as a module. */
const FONT_PACKAGE = 'node_modules/source-sans/LICENSE.md';

function licenceOf([name, folder]: [string, string]): object {
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  return {
    name,
    licence: JSON.parse(readText(join(folder, 'package.json'))).license,
    // Licence files are wrapped for terminals, which looks ragged on a phone.
    text: file
      ? readText(join(folder, file))
          .trim()
          .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ')
      : '',
  };
}

const output = mkdtempSync(join(tmpdir(), 'leadline-licences-'));
const packages = packagesOf([
  ...bundle('index.js', 'android', join(output, 'app.js')),
  FONT_PACKAGE,
]);
rmSync(output, {recursive: true});
writeFileSync(
  LICENCES_FILE,
  `${JSON.stringify([...packages].sort().map(licenceOf), null, 2)}\n`,
);
console.log(`Listed ${packages.size} packages in ${LICENCES_FILE}.`);
