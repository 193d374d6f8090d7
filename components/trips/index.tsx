import type {FeatureStack} from '../routes';

export const tripsStack: FeatureStack = {pages: {Trips: () => null}};
