import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {GearCategory} from '../../models/gear/gear';
import type {Profile} from '../../models/profile';
import {newRental} from '../../models/trips/rentals';
import type {TripData} from '../../models/trips/trip';
import type {Form} from '../generic/form/use-schema-form';
import {GearCategoryGrid} from '../generic/GearCategoryGrid';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {RentalSizeField} from './RentalSizeField';

interface Props {
  form: Form<TripData>;
  profile: Profile;
}

export function RentalFields({form, profile}: Props): ReactElement {
  const {t} = useTranslation();
  const {
    fields: rentals,
    append,
    remove,
  } = useFieldArray({control: form.control, name: 'rentals'});
  const rented = rentals.map(rental => rental.category);

  function toggle(category: GearCategory): void {
    if (rented.includes(category)) {
      remove(rented.indexOf(category));
    } else {
      append(newRental(category, profile), {shouldFocus: false});
    }
  }

  return (
    <Column gap="md">
      <Text variant="secondary" color="quiet">
        {t('trips.rentals.hint')}
      </Text>
      <GearCategoryGrid
        label={t('trips.rentals.title')}
        choice="checkbox"
        pictogramSize={44}
        chosen={rented}
        onPress={toggle}
      />
      {rentals.map(({id, category}, index) => (
        <RentalSizeField
          key={id}
          form={form}
          index={index}
          category={category}
          profile={profile}
        />
      ))}
    </Column>
  );
}
