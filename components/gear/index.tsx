import type {FeatureStack} from '../routes';

export const gearStack: FeatureStack = {pages: {Gear: () => null}};
