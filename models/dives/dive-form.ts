import {problem, text} from '../fields';
import {diveSchema} from './dive';

/** Checked in forms only: two phones may each edit one pressure, and both edits must sync. */
export const diveFormSchema = diveSchema.refine(
  ({startPressureBar: start, endPressureBar: end}) =>
    start === null || end === null || end <= start,
  problem('endAboveStart', 'endPressureBar'),
);

/** Only an imported dive may be without a site. */
export const namedDiveFormSchema = diveFormSchema.safeExtend({site: text()});
