import type {FeatureStack} from '../routes';
import {DiveScreen} from './DiveScreen';

export const diveDetailStack: FeatureStack = {pages: {LoggedDive: DiveScreen}};
