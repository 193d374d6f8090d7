import type {FeatureStack} from '../routes';

export const diveFormStack: FeatureStack = {};
