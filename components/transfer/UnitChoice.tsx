import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isMeasured, MEASURED_FIELDS} from '../../models/import/fields';
import {answered, shownAnswer} from '../../models/import/guess';
import type {ColumnMapping, Mapping} from '../../models/import/mapping';
import type {OpenFile} from '../../models/import/reader';
import {TIME_UNITS} from '../../models/import/values/durations';
import {UNIT_SYSTEMS, unitOf, type UnitSystem} from '../../models/units';
import {ChoiceChips} from './ChoiceChips';
import {columnTitle} from './wording';

export interface MappingProps {
  file: OpenFile;
  onChange: (mapping: Mapping) => void;
}

/** Draws nothing for a column that has no unit. */
export function UnitChoice({
  file: {table, mapping},
  index,
  onChange,
}: MappingProps & {index: number}): ReactElement | null {
  const {t} = useTranslation();
  const {field = null, system, timeUnit} = mapping.columns[index] ?? {};
  const label = t('transfer.columns.unitOf', {
    column: columnTitle(t, table, index),
  });

  function change(unit: Partial<ColumnMapping>): void {
    onChange({
      ...mapping,
      columns: mapping.columns.map((column, at) =>
        at === index ? {...column, ...unit} : column,
      ),
    });
  }

  function unitName(value: UnitSystem): string {
    if (isMeasured(field)) {
      return t(`units.${unitOf(MEASURED_FIELDS[field], value)}`);
    }
    return t(value === 'metric' ? 'units.litre' : 'transfer.columns.cubicFeet');
  }

  if (timeUnit) {
    return (
      <ChoiceChips
        label={label}
        options={TIME_UNITS.map(value => ({
          value,
          label: t(`transfer.columns.timeUnits.${value}`),
        }))}
        value={shownAnswer(timeUnit)}
        onChange={value => change({timeUnit: answered(timeUnit, value)})}
      />
    );
  }
  return system ? (
    <ChoiceChips
      label={label}
      options={UNIT_SYSTEMS.map(value => ({value, label: unitName(value)}))}
      value={shownAnswer(system)}
      onChange={value => change({system: answered(system, value)})}
    />
  ) : null;
}
