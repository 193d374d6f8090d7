import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {answered, shownAnswer} from '../../models/import/guess';
import {DATE_ORDERS} from '../../models/import/values/dates';
import {useFormat} from '../generic/hooks/use-format';
import {ChoiceChips} from './ChoiceChips';
import type {MappingProps} from './UnitChoice';

/** Each order is named by the date that it makes of the example. Draws nothing where order plays no part. */
export function DateOrderChoice({
  file: {mapping},
  onChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {dateOrder, dateExample} = mapping;
  if (!dateExample) {
    return null;
  }
  const options = DATE_ORDERS.filter(
    order => order !== 'ymd' || dateExample.ymd,
  ).map(value => {
    const date = dateExample[value];
    const name = t(`transfer.columns.dateOrders.${value}`);
    return date
      ? {value, label: format.date(date, 'long'), detail: name}
      : {value, label: name};
  });
  return (
    <ChoiceChips
      label={t('transfer.columns.dateOrder')}
      options={options}
      value={shownAnswer(dateOrder)}
      onChange={value =>
        onChange({...mapping, dateOrder: answered(dateOrder, value)})
      }
    />
  );
}
