import type {FeatureStack} from '../routes';
import {BrowseScreen} from './BrowseScreen';
import {GroupsScreen} from './GroupsScreen';
import {GroupDivesScreen, LogScreen} from './LogScreen';

export const logStack: FeatureStack = {
  pages: {
    Log: LogScreen,
    Browse: BrowseScreen,
    Groups: GroupsScreen,
    GroupDives: GroupDivesScreen,
  },
};
