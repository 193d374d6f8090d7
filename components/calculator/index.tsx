import type {FeatureStack} from '../routes';

export const calculatorStack: FeatureStack = {};
