import type {FeatureStack} from '../routes';
import {CalculatorScreen} from './CalculatorScreen';

export const calculatorStack: FeatureStack = {
  pages: {Calculator: CalculatorScreen},
};
