import type {FeatureStack} from '../routes';

export const cardsStack: FeatureStack = {pages: {Cards: () => null}};
