import type {FeatureStack} from '../routes';
import {FiguresScreen} from './FiguresScreen';

export const statisticsStack: FeatureStack = {
  pages: {LogbookFigures: FiguresScreen},
};
