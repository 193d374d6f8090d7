import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_NAME_LENGTH} from '../../models/fields';
import {GEAR_CATEGORIES, type GearCategory} from '../../models/gear/gear';
import type {Profile} from '../../models/profile';
import {isRented, newRental, offeredSizes} from '../../models/trips/rentals';
import {MAX_RENTALS, type TripData} from '../../models/trips/trip';
import {Chip} from '../generic/Chip';
import {Suggestions} from '../generic/form/Suggestions';
import {TextBox} from '../generic/form/TextBox';
import {useField} from '../generic/form/use-field';
import type {Form} from '../generic/form/use-schema-form';
import {GearPictogram} from '../generic/GearPictogram';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';

interface Props {
  form: Form<TripData>;
  profile: Profile;
}

interface RentalProps extends Props {
  index: number;
  category: GearCategory;
  onRemove: () => void;
}

function RentalField({
  form,
  profile,
  index,
  category,
  onRemove,
}: RentalProps): ReactElement {
  const {t} = useTranslation();
  const item = t(`gear.categories.${category}`);
  const oneSizeText = t('trips.rentals.oneSize');
  const {field: oneSize} = useController({
    control: form.control,
    name: `rentals.${index}.oneSize`,
  });
  const size = useField<string, TripData>(
    {
      form,
      name: `rentals.${index}.size`,
      label:
        category === 'other'
          ? t('trips.rentals.otherSize')
          : t('trips.rentals.size', {item}),
    },
    t('errors.tooLong', {max: MAX_NAME_LENGTH}),
  );
  const shown = oneSize.value ? oneSizeText : size.value;

  // "One size" is stored as a flag, so that the paperwork can say it in any language.
  function enter(text: string): void {
    oneSize.onChange(text === oneSizeText);
    size.onChange(text === oneSizeText || text.trim() === '' ? null : text);
  }

  return (
    <Column gap="xs">
      <Row style={styles.rental}>
        <GearPictogram category={category} size={48} />
        <Column fill>
          <TextBox
            {...size.labelling}
            {...size.input}
            selectTextOnFocus
            autoCorrect={false}
            placeholder={t('trips.rentals.noSize')}
            value={shown ?? ''}
            onChangeText={enter}
          />
        </Column>
        <IconButton
          icon={Trash}
          color="quiet"
          label={t('trips.rentals.remove', {item})}
          onPress={onRemove}
        />
      </Row>
      {shown === null && (
        <Suggestions
          names={[...offeredSizes(category, profile), oneSizeText]}
          onPick={enter}
        />
      )}
    </Column>
  );
}

export function RentalFields({form, profile}: Props): ReactElement {
  const {t} = useTranslation();
  const {
    fields: rentals,
    append,
    remove,
  } = useFieldArray({control: form.control, name: 'rentals'});
  const onOffer = GEAR_CATEGORIES.filter(
    category =>
      rentals.length < MAX_RENTALS &&
      (category === 'other' || !isRented({rentals}, category)),
  );
  return (
    <Column gap="md">
      {rentals.map(({id, category}, index) => (
        <RentalField
          key={id}
          form={form}
          profile={profile}
          index={index}
          category={category}
          onRemove={() => remove(index)}
        />
      ))}
      <Column gap="xs">
        <Text variant="secondary" color="quiet">
          {t('trips.rentals.hint')}
        </Text>
        <Row wrap style={styles.offers}>
          {onOffer.map(category => {
            const item = t(`gear.categories.${category}`);
            return (
              <Chip
                key={category}
                icon={Plus}
                label={item}
                spokenLabel={t('trips.rentals.add', {item})}
                onPress={() =>
                  append(newRental(category, profile), {shouldFocus: false})
                }
              />
            );
          })}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  rental: {alignItems: 'flex-end'},
  offers: {rowGap: 0},
});
