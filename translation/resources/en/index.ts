import {advice} from './advice';
import {assistant} from './assistant';
import {cards} from './cards';
import {common} from './common';
import {diveForm} from './diveForm';
import {gear} from './gear';
import {log} from './log';
import {more} from './more';
import {paperwork} from './paperwork';
import {signals} from './signals';
import {signIn} from './signIn';
import {transfer} from './transfer';
import {trips} from './trips';

export const en = {
  ...common,
  advice,
  assistant,
  cards,
  diveForm,
  gear,
  log,
  more,
  paperwork,
  signIn,
  signals,
  transfer,
  trips,
} as const;
