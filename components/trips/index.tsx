import type {FeatureStack} from '../routes';
import {Packing} from './Packing';
import {TripDetail} from './TripDetail';
import {TripForm} from './TripForm';
import {Trips} from './Trips';

export const tripsStack: FeatureStack = {
  pages: {Trips, TripDetail, Packing},
  tasks: {TripForm},
};
