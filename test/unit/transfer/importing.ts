import {startReview, withReadyAccepted} from '../../../models/import/review';
import {
  readDiveIdentities,
  saveAccepted,
} from '../../../services/import-service';
import {readDivePage} from '../../../services/logbook/logbook-service';
import {read} from './reading';

export async function reviewFor(data, text, units = 'metric') {
  return withReadyAccepted(
    startReview(read(text, {units, logbook: await readDiveIdentities(data)})),
  );
}

export async function importInto(data, text, units = 'metric') {
  const review = await reviewFor(data, text, units);
  await saveAccepted(data, review);
  return review;
}

/** Every dive in full, oldest first. */
export async function logbookOf(data) {
  const page = await readDivePage(data, {}, undefined, 100);
  return Promise.all(
    page.reverse().map(({id}) => data.records.find('dive', id)),
  );
}
