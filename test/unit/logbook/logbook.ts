import {PROFILE_ID} from '../../../models/profile';
import {readDivePage} from '../../../services/logbook/logbook-service';
import {newDive, openTestData} from '../../support/local-data';

/** A database that holds a dive for each set of fields, and their ids. */
export async function logbookWith(dives, profile = {}) {
  const data = await openTestData();
  const edits = dives.map((fields, dayPosition) =>
    newDive({dayPosition, ...fields}),
  );
  await data.records.save([
    ...edits,
    {type: 'profile', id: PROFILE_ID, create: profile},
  ]);
  return {data, ids: edits.map(edit => edit.id)};
}

/** Oldest first. */
export async function sitesOf(data, filter = {}) {
  return (await readDivePage(data, filter)).map(dive => dive.site).reverse();
}
