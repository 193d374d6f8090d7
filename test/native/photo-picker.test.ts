import {readFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {filesOnPhone, putFile} from './support/native-fs';
import {native, startApp} from './support/native-modules';

const LAUNCH = {
  camera: native.images.launchCamera,
  library: native.images.launchImageLibrary,
};

function asset(name) {
  const uri = pathToFileURL(putFile(`tmp/${name}.jpg`, name)).href;
  return {uri, width: 1400, height: 900};
}

async function pick(source, answer) {
  LAUNCH[source].mockImplementation((_, done) => done(answer));
  const {photoPicker} = startApp();
  const {photos, problem} = await photoPicker.pick({
    source,
    maxSidePx: 1400,
    limit: 2,
  });
  const read = ({uri}) => readFileSync(fileURLToPath(uri), 'utf8');
  return {photos: photos.map(read), problem};
}

test.each(['camera', 'library'])(
  'the %s is asked to scale a photo and encode it again',
  async source => {
    expect(await pick(source, {assets: [asset('a')]})).toEqual({
      photos: ['a'],
      problem: null,
    });
    const [options] = LAUNCH[source].mock.lastCall;
    expect(options).toMatchObject({maxWidth: 1400, maxHeight: 1400});
    expect(options.quality).toBeLessThan(1);
  },
);

test.each([
  [{didCancel: true}, null],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'noCamera'],
  [{errorCode: 'others'}, 'unreadable'],
])('the answer %j is the problem %s', async (answer, problem) => {
  expect(await pick('camera', answer)).toEqual({photos: [], problem});
});

test('a photo that could not be decoded does not cost the others', async () => {
  const assets = [{uri: 'file:///gone.jpg', width: 0, height: 0}, asset('b')];
  expect(await pick('library', {assets})).toEqual({
    photos: ['b'],
    problem: 'unreadable',
  });
});

test('the limit holds where the system picker ignores it', async () => {
  const {photos} = await pick('library', {assets: ['a', 'b', 'c'].map(asset)});
  expect(photos).toEqual(['a', 'b']);
});

test("the picker's copies are gone after the next start", async () => {
  await pick('library', {assets: ['a', 'b', 'c'].map(asset)});
  startApp();
  expect(filesOnPhone()).toEqual([]);
});
