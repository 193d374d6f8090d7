import type {FeatureStack} from '../routes';

export const signalsStack: FeatureStack = {};
