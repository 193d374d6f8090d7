import type {FeatureStack} from '../routes';
import {SignalChart} from './SignalChart';
import {SignalDetail} from './SignalDetail';

export const signalsStack: FeatureStack = {
  pages: {Signals: SignalChart, SignalDetail},
};
