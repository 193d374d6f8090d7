import {execFileSync} from 'node:child_process';

// unpdf is an ES module that Jest cannot load, so it gets a process of its own.
const READER = `
  import {buffer} from 'node:stream/consumers';
  import {extractText} from 'unpdf';
  const {text} = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));
`;

/** Each page's text as a PDF reader finds it, on one line. */
export function readPdfPages(bytes) {
  const pages = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', READER],
    {input: bytes},
  );
  return JSON.parse(pages).map(page => page.replace(/\s+/g, ' '));
}
