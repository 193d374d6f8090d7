import type {Translation} from '../translation';
import {en} from './en';

export const fr: Translation = en;
