import type {FeatureStack} from '../routes';

export const assistantStack: FeatureStack = {};
