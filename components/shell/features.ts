import type {ComponentType} from 'react';
import {assistantStack} from '../assistant';
import {calculatorStack} from '../calculator';
import {cardsStack} from '../cards';
import {diveDetailStack} from '../divedetail';
import {diveFormStack} from '../diveform';
import {gearStack} from '../gear';
import {logStack} from '../log';
import {moreStack} from '../more';
import {signalsStack} from '../signals';
import {statisticsStack} from '../statistics';
import {transferStack} from '../transfer';
import {tripsStack} from '../trips';

export const FEATURES = [
  assistantStack,
  calculatorStack,
  cardsStack,
  diveDetailStack,
  diveFormStack,
  gearStack,
  logStack,
  moreStack,
  signalsStack,
  statisticsStack,
  transferStack,
  tripsStack,
];

/** Each screen's params were checked against its name where its feature declared it. */
export function screensOf(
  kind: 'pages' | 'tasks',
): Array<[string, ComponentType]> {
  return FEATURES.flatMap(
    feature =>
      Object.entries(feature[kind] ?? {}) as Array<[string, ComponentType]>,
  );
}
