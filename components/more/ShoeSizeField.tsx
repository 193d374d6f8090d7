import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {isPresent} from '../../models/collections';
import {type Profile, SHOE_SIZES_EU} from '../../models/profile';
import {otherShoeSizes} from '../../models/trips/shoe-size';
import type {Formatter} from '../../translation/formatter';
import {ChoiceField} from '../generic/form/ChoiceField';
import {NumberField} from '../generic/form/NumberField';
import type {FieldProps} from '../generic/form/use-field';
import {useFormat} from '../generic/hooks/use-format';
import type {Option} from '../generic/Segments';

const ADULT_SIZES_EU = Array.from({length: 17}, (_, index) => 34 + index);

function createSizeOption(sizeEU: number, format: Formatter): Option<number> {
  const equivalents = otherShoeSizes(sizeEU);
  return {
    value: sizeEU,
    label: `EU ${format.number(sizeEU)}`,
    detail: equivalents
      ? format.t('more.profile.shoeSizeEquivalents', {
          uk: format.number(equivalents.uk),
          usMen: format.number(equivalents.usMen),
          usWomen: format.number(equivalents.usWomen),
        })
      : undefined,
  };
}

/** A number input in metric. In imperial, a picker that lists each EU size with its UK and US equivalents. */
export function ShoeSizeField(field: FieldProps<Profile>): ReactElement {
  const format = useFormat();
  const currentSizeEU = useWatch({
    control: field.form.control,
    name: 'shoeSizeEU',
  });
  if (format.units === 'metric') {
    return (
      <NumberField {...field} range={SHOE_SIZES_EU} allowsDecimals unit="EU" />
    );
  }
  const options = [...new Set([...ADULT_SIZES_EU, currentSizeEU])]
    .filter(isPresent)
    .sort((a, b) => a - b)
    .map(sizeEU => createSizeOption(sizeEU, format));
  return <ChoiceField {...field} options={options} clearable />;
}
