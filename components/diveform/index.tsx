import type {FeatureStack} from '../routes';
import {BulkEditScreen} from './BulkEditScreen';
import {DayEntryScreen} from './DayEntryScreen';
import {DiveEditScreen} from './DiveEditScreen';

export const diveFormStack: FeatureStack = {
  tasks: {
    DayEntry: DayEntryScreen,
    DiveEdit: DiveEditScreen,
    BulkEdit: BulkEditScreen,
  },
};
