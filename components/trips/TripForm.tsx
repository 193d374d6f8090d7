import {type ReactElement, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as randomId} from 'uuid';
import type {Profile} from '../../models/profile';
import {endAfterMove} from '../../models/trips/timeline';
import {
  PLANNED_DIVES,
  type Trip,
  type TripData,
  tripSchema,
} from '../../models/trips/trip';
import {useAccount} from '../../store/hooks';
import {Absent} from '../generic/Absent';
import {DateField} from '../generic/form/DateField';
import {FormScreen} from '../generic/form/FormScreen';
import {NumberField, QuantityField} from '../generic/form/NumberField';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {TextField} from '../generic/form/TextField';
import {type Form, useSchemaForm} from '../generic/form/use-schema-form';
import {useProfile} from '../generic/hooks/use-live-query';
import {SideBySide} from '../generic/Layout';
import {Section} from '../generic/Section';
import {type RouteProps, useAppNavigation} from '../routes';
import {RentalFields} from './RentalFields';

function useEndFollowingStart(form: Form<TripData>): void {
  useEffect(() => {
    let {startDate}: Partial<TripData> = form.getValues();
    return form.watch(({startDate: newStart, endDate}, {name}) => {
      if (name === 'startDate' && startDate && endDate && newStart) {
        form.setValue('endDate', endAfterMove({startDate, endDate}, newStart));
      }
      startDate = newStart;
    }).unsubscribe;
  }, [form]);
}

function PlanFields({form}: {form: Form<TripData>}): ReactElement {
  const {t} = useTranslation();
  const startDate = useWatch({control: form.control, name: 'startDate'});
  useEndFollowingStart(form);
  return (
    <>
      <TextField
        form={form}
        name="destination"
        label={t('trips.form.destination')}
        autoFocus={!form.getValues('destination')}
      />
      <SideBySide>
        <DateField
          form={form}
          name="startDate"
          label={t('trips.form.startDate')}
        />
        <DateField
          form={form}
          name="endDate"
          label={t('trips.form.endDate')}
          min={startDate}
          opensAt={startDate}
        />
      </SideBySide>
      <TextField
        form={form}
        name="shopName"
        label={t('trips.form.shopName')}
        next="plannedDives"
      />
      <SideBySide>
        <NumberField
          form={form}
          name="plannedDives"
          label={t('trips.form.plannedDives')}
          range={PLANNED_DIVES}
          next="plannedMaxDepthM"
        />
        <QuantityField
          form={form}
          name="plannedMaxDepthM"
          label={t('trips.form.plannedMaxDepthM')}
          quantity="depth"
          next="waterTempC"
        />
      </SideBySide>
      <QuantityField
        form={form}
        name="waterTempC"
        label={t('dive.fields.waterTempC')}
        hint={t('trips.form.waterTempHint')}
        quantity="temperature"
      />
    </>
  );
}

interface Props extends RouteProps<'TripForm'> {
  /** Null for a new one. */
  trip: Trip | null;
  profile: Profile;
}

function TripEditor({route, trip, profile}: Props): ReactElement {
  const {plan, onlyRentals} = route.params ?? {};
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {records} = useAccount();
  const [id] = useState(() => trip?.id ?? randomId());
  const form = useSchemaForm(tripSchema, trip ?? {rentals: [], ...plan});
  const rentals = <RentalFields form={form} profile={profile} />;
  const title = trip ? t('trips.form.editTitle') : t('trips.form.newTitle');

  function showNewTrip(): void {
    navigation.popTo('Tabs', {
      screen: 'trips',
      params: {screen: 'TripDetail', params: {tripId: id}, initial: false},
    });
  }

  return (
    <FormScreen
      form={form}
      title={onlyRentals ? t('trips.rentals.title') : title}
      onSave={(values, changes) =>
        records.save([
          trip
            ? {type: 'trip', id, update: changes}
            : {type: 'trip', id, create: values},
        ])
      }
      onSaved={trip ? undefined : showNewTrip}>
      {onlyRentals ? (
        rentals
      ) : (
        <>
          <PlanFields form={form} />
          <Section title={t('trips.rentals.title')}>{rentals}</Section>
        </>
      )}
    </FormScreen>
  );
}

export function TripForm({route}: RouteProps<'TripForm'>): ReactElement {
  const profile = useProfile();
  return (
    <RecordToEdit type="trip" id={route.params?.tripId}>
      {trip =>
        profile ? (
          <TripEditor route={route} trip={trip} profile={profile} />
        ) : (
          <Absent />
        )
      }
    </RecordToEdit>
  );
}
