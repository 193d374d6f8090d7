import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../models/fields';
import type {GearCategory} from '../../models/gear/gear';
import type {Profile} from '../../models/profile';
import {offeredSizes, ownSize} from '../../models/trips/rentals';
import type {TripData} from '../../models/trips/trip';
import {Suggestions} from '../generic/form/Suggestions';
import {TextBox} from '../generic/form/TextBox';
import {useField} from '../generic/form/use-field';
import type {Form} from '../generic/form/use-schema-form';

interface Props {
  form: Form<TripData>;
  index: number;
  category: GearCategory;
  profile: Profile;
}

export function RentalSizeField({
  form,
  index,
  category,
  profile,
}: Props): ReactElement {
  const {t} = useTranslation();
  const label =
    category === 'other'
      ? t('trips.rentals.otherSize')
      : t('trips.rentals.size', {item: t(`gear.categories.${category}`)});
  const size = useField<string, TripData>(
    {form, name: `rentals.${index}.size`, label},
    t('errors.tooLong', {max: MAX_NAME_LENGTH}),
  );
  const {field: oneSize} = useController({
    control: form.control,
    name: `rentals.${index}.oneSize`,
  });
  const oneSizeText = t('trips.rentals.oneSize');
  const shown = oneSize.value ? oneSizeText : size.value;
  const usual = ownSize(category, profile);

  // "One size" is stored as a flag, so that the paperwork can say it in any language.
  function enter(text: string): void {
    oneSize.onChange(text === oneSizeText);
    size.onChange(text === oneSizeText || text.trim() === '' ? null : text);
  }

  return (
    <TextBox
      {...size.labelling}
      {...size.input}
      hint={
        shown === null && usual !== null
          ? t('trips.rentals.ownSize', {size: usual})
          : undefined
      }
      selectTextOnFocus
      autoCorrect={false}
      placeholder={t('trips.rentals.noSize')}
      value={shown ?? ''}
      onChangeText={enter}>
      {/* For `other`, the text must name the item, which no suggestion does. */}
      {shown === null && category !== 'other' && (
        <Suggestions
          names={[...offeredSizes(category, profile), oneSizeText]}
          onPick={enter}
        />
      )}
    </TextBox>
  );
}
