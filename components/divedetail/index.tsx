import type {FeatureStack} from '../routes';

export const diveDetailStack: FeatureStack = {};
