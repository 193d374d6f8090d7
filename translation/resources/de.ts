import type {Translation} from '../translation';
import {en} from './en';

export const de: Translation = en;
