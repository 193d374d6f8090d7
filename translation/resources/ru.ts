import type {Translation} from '../translation';
import {en} from './en';

export const ru: Translation = en;
