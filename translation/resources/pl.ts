import type {Translation} from '../translation';
import {en} from './en';

export const pl: Translation = en;
