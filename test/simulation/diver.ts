import {addDays, SECOND_MS} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import type {Edit} from '../../models/sync/edits';
import type {Fields} from '../../models/sync/protocol';
import {createHistory, type Unit} from './history';
import {copiesOn, type Phone, type World} from './world';

const idOf = (number: number) =>
  `${number}`.padStart(8, '0') + '-0000-4000-8000-000000000000';

/** Few, so that edits collide. Both accounts use the same ids, so that a leak would merge. */
const SUBJECTS = [
  {type: 'profile', id: PROFILE_ID},
  {type: 'trip', id: idOf(1)},
  ...[2, 3, 4, 5].map(number => ({type: 'dive', id: idOf(number)})),
];

const TRIP_DATES = ['startDate', 'endDate'];
const DELETION = ['deletedAt'];
const TICK = 'packed.';

/** Each text names its account, and each text, number and date is written once only. */
function choicesOf(
  type: string,
  text: string,
  serial: number,
): {first: Fields; later: Fields[]} {
  const startDate = addDays('2027-06-01', -serial);
  const endDate = addDays('2027-06-01', serial);
  return {
    profile: {
      first: {displayName: text},
      later: [{displayName: text}, {phone: text}],
    },
    trip: {
      first: {destination: text, startDate, endDate},
      later: [
        {startDate},
        {endDate},
        {[`${TICK}mask`]: serial % 2 === 0},
        {[`${TICK}fins`]: true},
      ],
    },
    dive: {
      first: {
        site: text,
        date: startDate,
        maxDepthM: serial / 10,
        bottomTimeMin: serial,
      },
      later: [
        {notes: text},
        {notes: text, site: text},
        {notes: null},
        {leadKg: serial / 100},
      ],
    },
  }[type];
}

function patchOf(fields: Fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) =>
      field.startsWith(TICK)
        ? ['packed', {[field.slice(TICK.length)]: value}]
        : [field, value],
    ),
  );
}

const unitOf = (field: string): Unit =>
  TRIP_DATES.includes(field) ? TRIP_DATES : [field];

type Subject = (typeof SUBJECTS)[number];

/** Saves the fields, or for null deletes the record, and enters that in its history. */
async function save(
  world: World,
  phone: Phone,
  {type, id}: Subject,
  change: Fields | null,
) {
  world.server.clock.advance(SECOND_MS);
  const before = (await copiesOn(phone))[id];
  const fields = change ?? {deletedAt: new Date(phone.now()).toISOString()};
  const edit = change
    ? {[before ? 'update' : 'create']: patchOf(change)}
    : {remove: true};
  await phone.save({type, id, ...edit} as Edit);
  world.note('edit', `${phone.name} ${id} ${JSON.stringify(edit)}`);

  const histories = world.histories.get(phone.account.email);
  histories.set(id, histories.get(id) ?? createHistory());
  histories.get(id).add({
    phone: phone.name,
    isClockRight: phone.clockErrorMs === 0,
    units: [
      ...Object.keys(fields).map(unitOf),
      ...('update' in edit ? [DELETION] : []),
    ],
    marks: Object.fromEntries(
      Object.entries(fields).filter(
        ([, value]) => value !== null && typeof value !== 'boolean',
      ),
    ),
    before: before ?? {},
    after: {...before, deletedAt: null, ...fields},
  });
}

const serialOf = ({events}: World) => events.length + 1;
const textOf = (world: World, {account}: Phone) =>
  `${account.email} ${serialOf(world)}`;

/** The diver creates, edits or deletes one record on this phone. */
export async function act(world: World, phone: Phone) {
  const {dice} = world;
  const copies = await copiesOn(phone);
  const held = SUBJECTS.filter(({id}) => id in copies);
  const subject = dice.oneOf(
    held.length > 0 && dice.chance(0.8) ? held : SUBJECTS,
  );
  const {first, later} = choicesOf(
    subject.type,
    textOf(world, phone),
    serialOf(world),
  );
  const copy = copies[subject.id];

  if (!copy) {
    await save(world, phone, subject, first);
  } else if (subject.type !== 'profile' && dice.chance(0.15)) {
    await save(world, phone, subject, null);
  } else {
    const isNew = ([field, value]) => (copy[field] ?? null) !== value;
    const changes = later.filter(fields => Object.entries(fields).every(isNew));
    await save(world, phone, subject, dice.oneOf(changes));
  }
}

/** Each phone in turn writes the same field of a dive that they all hold. */
export async function clash(world: World, phones: Phone[]) {
  const copies = await Promise.all(phones.map(copiesOn));
  const shared = SUBJECTS.filter(
    ({type, id}) => type === 'dive' && copies.every(held => id in held),
  );
  if (shared.length > 0) {
    const subject = world.dice.oneOf(shared);
    for (const phone of phones) {
      await save(world, phone, subject, {buddy: textOf(world, phone)});
    }
  }
}
