import {DAY_MS} from '../../models/calendar';
import {filesNamed} from '../server/server-for-file';
import {creation} from '../support/local-data';
import {syncAll} from '../support/test-phone';
import {withTwoPhones} from './fixture';

const fixture = withTwoPhones();

test.each([
  ['certification', {agency: 'SSI', level: 'Nitrox'}],
  [
    'insurance',
    {insurer: 'Reef Cover', validFrom: '2027-01-01', validTo: '2027-12-31'},
  ],
])(
  'a deleted %s takes its photo off both phones, and the sweep erases the file',
  async (type, fields) => {
    const {a, b, server, later} = fixture;
    const card = creation(type, fields);
    await a.save(card);
    const photoId = await a.addPhoto(card);
    await syncAll(a, b);
    expect(await b.account.photos.bytesOf(photoId)).not.toBeNull();
    expect(await filesNamed(server, photoId)).toHaveLength(1);

    later();
    await b.save({type, id: card.id, remove: true});
    await syncAll(b, a);
    for (const {account} of [a, b]) {
      expect(await account.records.find('photo', photoId)).toBeNull();
    }

    later(31 * DAY_MS);
    await server.sweep();
    expect(await filesNamed(server, photoId)).toEqual([]);
  },
);
