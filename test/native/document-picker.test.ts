import {pathToFileURL} from 'node:url';
import {filesOnPhone, putFile} from './support/native-fs';
import {native, startApp} from './support/native-modules';

const {keepLocalCopy, pick} = native.documents;
const name = 'dives.csv';
const pickText = () => startApp().documentPicker.pickText({maxBytes: 8});

function offer(content: Buffer, size: number | null = content.length) {
  pick.mockResolvedValue([{uri: 'content://drive/1', name, size}]);
  keepLocalCopy.mockImplementation(async () => [
    content.length > 0
      ? {
          status: 'success',
          localUri: pathToFileURL(putFile('Caches/1/picked', content)).href,
        }
      : {status: 'error', copyError: 'No data was copied'},
  ]);
}

test.each([
  ['UTF-8 at the limit', Buffer.from('Łódź;'), 'Łódź;'],
  ['bytes that are not UTF-8', Buffer.from('Höhle', 'latin1'), 'H\uFFFDhle'],
  ['an empty file', Buffer.alloc(0), ''],
])('reads %s, and keeps no copy', async (_, content, text) => {
  offer(content);
  expect(await pickText()).toEqual({outcome: 'picked', name, text});
  expect(filesOnPhone()).toEqual([]);
});

test.each([
  ['known', 9, 0],
  ['unknown', null, 1],
])('refuses a large file of %s size', async (_, size, copies) => {
  offer(Buffer.alloc(9), size);
  expect(await pickText()).toEqual({outcome: 'tooLarge', name});
  expect(keepLocalCopy).toHaveBeenCalledTimes(copies);
  expect(filesOnPhone()).toEqual([]);
});

test('a failed copy is not taken for an empty file', async () => {
  offer(Buffer.alloc(0), 5);
  await expect(pickText()).rejects.toThrow('No data was copied');
});

test('cancelling is no error', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickText()).toEqual({outcome: 'cancelled'});
});
