import type {FeatureStack} from '../routes';
import {ExportScreen} from './ExportScreen';
import {ImportScreen} from './ImportScreen';

export const transferStack: FeatureStack = {
  pages: {Export: ExportScreen},
  tasks: {Import: ImportScreen},
};
