import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LEAD_FEELS, WATER_TYPES} from '../../../models/dives/dive';
import {SegmentField} from '../form/ChoiceField';
import {DateField} from '../form/DateField';
import {QuantityField} from '../form/NumberField';
import {TextField} from '../form/TextField';
import {TimeField} from '../form/TimeField';
import {useToday} from '../hooks/use-today';
import {Column, SideBySide} from '../Layout';
import {Section} from '../Section';
import {comfortOptions} from './comfort';
import {type DiveFormProps, useDiveField} from './dive-field';
import {GasField} from './GasField';
import {BuddyField, PlaceField, TagsField} from './LabelFields';
import {SuitFields} from './SuitFields';
import {TankFields} from './TankFields';

/** What differs on every dive. */
export function EssentialFields({
  form,
  autoFocus,
  draftSites,
}: DiveFormProps & {
  autoFocus?: boolean;
  draftSites?: readonly string[];
}): ReactElement {
  const {t} = useTranslation();
  const field = useDiveField(form);
  return (
    <>
      <PlaceField
        form={form}
        kind="site"
        autoFocus={autoFocus}
        draftNames={draftSites}
        next="maxDepthM"
      />
      <SideBySide>
        <QuantityField
          {...field('maxDepthM')}
          quantity="depth"
          next="bottomTimeMin"
        />
        <QuantityField {...field('bottomTimeMin')} quantity="duration" />
      </SideBySide>
      <SegmentField
        {...field('comfort')}
        clearable
        options={comfortOptions(t)}
      />
    </>
  );
}

/** What carries over from one dive to the next. */
export function CarriedFields({
  form,
  advice,
}: DiveFormProps & {advice?: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const field = useDiveField(form);
  const suitType = useWatch({control: form.control, name: 'suitType'});
  return (
    <>
      <PlaceField form={form} kind="location" next="waterTempC" />
      <SideBySide>
        <QuantityField
          {...field('waterTempC')}
          quantity="temperature"
          next={suitType === 'none' ? 'leadKg' : 'suitThicknessMm'}
        />
        <SegmentField
          {...field('waterType')}
          clearable
          options={WATER_TYPES.map(value => ({
            value,
            label: t(`dive.waterTypes.${value}`),
          }))}
        />
      </SideBySide>
      {advice}
      <SuitFields form={form} />
      <QuantityField {...field('leadKg')} quantity="lead" />
      <TankFields form={form} />
      <GasField form={form} />
      <BuddyField form={form} />
    </>
  );
}

export function ExtraFields({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const field = useDiveField(form);
  return (
    <>
      <TextField {...field('notes')} multiline />
      <TagsField form={form} />
      <SideBySide>
        <QuantityField
          {...field('startPressureBar')}
          quantity="pressure"
          next="endPressureBar"
        />
        <QuantityField {...field('endPressureBar')} quantity="pressure" />
      </SideBySide>
      <SegmentField
        {...field('leadFeel')}
        clearable
        options={LEAD_FEELS.map(value => ({
          value,
          label: t(`dive.leadFeels.${value}`),
        }))}
      />
    </>
  );
}

/** Every field of one dive, unfolded. */
export function AllDiveFields({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const field = useDiveField(form);
  return (
    <>
      <Column gap="md">
        <SideBySide>
          <DateField {...field('date')} max={useToday()} />
          <TimeField {...field('entryTime')} />
        </SideBySide>
        <EssentialFields form={form} />
      </Column>
      <Section title={t('diveForm.waterAndKit')} gap="md">
        <CarriedFields form={form} />
      </Section>
      <Section title={t('diveForm.notesAndMore')} gap="md">
        <ExtraFields form={form} />
      </Section>
    </>
  );
}
