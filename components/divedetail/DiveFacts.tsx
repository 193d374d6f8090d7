import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dive} from '../../models/dives/dive';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';

/** About as many letters as a column holds on a small phone. */
const COLUMN_LENGTH = 10;

export function DiveFacts({dive}: {dive: Dive}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const values = [
    ['suitType', format.suit(dive)],
    [
      'leadKg',
      [
        format.quantity('lead', dive.leadKg),
        dive.leadFeel && t(`log.leadFelt.${dive.leadFeel}`),
      ]
        .filter(Boolean)
        .join('\n'),
    ],
    ['tankMaterial', format.tank(dive)],
    ['gas', format.gas(dive.gas)],
    ['waterType', dive.waterType && t(`dive.waterTypes.${dive.waterType}`)],
    ['buddy', dive.buddy],
    ['startPressureBar', format.quantity('pressure', dive.startPressureBar)],
    ['endPressureBar', format.quantity('pressure', dive.endPressureBar)],
  ] as const;
  return (
    <Facts
      columns={3}
      facts={values.map(([field, value]) => ({
        label: t(`dive.fields.${field}`),
        value,
        isWide: field === 'buddy' && (value ?? '').length > COLUMN_LENGTH,
      }))}
    />
  );
}
