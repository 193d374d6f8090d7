import {adviseFromDigest} from '../../../models/advice';

/** Uses all of `dives`, newest first, where the app passes a digest that SQL has filtered. */
export function adviseFromDives(question, dives) {
  return adviseFromDigest(question, {
    byTemperature: dives,
    byLead: dives,
    recent: dives,
  });
}
