import type {FeatureStack} from '../routes';
import {AssistantScreen} from './AssistantScreen';

export const assistantStack: FeatureStack = {
  tasks: {Assistant: AssistantScreen},
};
