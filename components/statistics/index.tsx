import type {FeatureStack} from '../routes';

export const statisticsStack: FeatureStack = {};
