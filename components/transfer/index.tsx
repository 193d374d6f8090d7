import type {FeatureStack} from '../routes';

export const transferStack: FeatureStack = {};
