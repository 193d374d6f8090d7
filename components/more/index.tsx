import type {FeatureStack} from '../routes';
import {AboutScreen} from './AboutScreen';
import {MoreScreen} from './MoreScreen';
import {ProfileScreen} from './ProfileScreen';
import {SyncStatusScreen} from './SyncStatusScreen';

export const moreStack: FeatureStack = {
  pages: {More: MoreScreen, SyncStatus: SyncStatusScreen, About: AboutScreen},
  tasks: {Profile: ProfileScreen},
};
