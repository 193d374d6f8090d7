import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dive} from '../../models/dives/dive';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';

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
    ['startPressureBar', format.quantity('pressure', dive.startPressureBar)],
    ['endPressureBar', format.quantity('pressure', dive.endPressureBar)],
  ] as const;
  return (
    <>
      <Facts
        columns={3}
        facts={values.map(([field, value]) => ({
          label: t(`dive.fields.${field}`),
          value,
        }))}
      />
      {dive.buddy && (
        <Facts
          columns={1}
          facts={[{label: t('dive.fields.buddy'), value: dive.buddy}]}
        />
      )}
    </>
  );
}
