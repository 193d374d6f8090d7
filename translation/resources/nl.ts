import type {Translation} from '../translation';
import {en} from './en';

export const nl: Translation = en;
