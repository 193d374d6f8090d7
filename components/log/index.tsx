import type {FeatureStack} from '../routes';

export const logStack: FeatureStack = {pages: {Log: () => null}};
