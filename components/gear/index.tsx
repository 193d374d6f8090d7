import type {FeatureStack} from '../routes';
import {GearDetail} from './GearDetail';
import {GearForm} from './GearForm';
import {GearList} from './GearList';
import {ServiceForm} from './ServiceForm';

export const gearStack: FeatureStack = {
  pages: {Gear: GearList, GearDetail},
  tasks: {GearForm, ServiceForm},
};
