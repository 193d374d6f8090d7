import type {FeatureStack} from '../routes';

export const moreStack: FeatureStack = {pages: {More: () => null}};
