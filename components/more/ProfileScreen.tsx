import {type ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {addMonths} from '../../models/calendar';
import {
  PRIOR_DIVE_COUNTS,
  type Profile,
  PROFILE_ID,
  profileSchema,
} from '../../models/profile';
import {useAccount} from '../../store/hooks';
import {Absent} from '../generic/Absent';
import {Disclosure} from '../generic/Disclosure';
import {DateField} from '../generic/form/DateField';
import {FormScreen} from '../generic/form/FormScreen';
import {HeightField} from '../generic/form/HeightField';
import {NumberField, QuantityField} from '../generic/form/NumberField';
import {TextField} from '../generic/form/TextField';
import type {FieldProps} from '../generic/form/use-field';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useProfile} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {SideBySide} from '../generic/Layout';
import type {RouteProps} from '../routes';
import {ShoeSizeField} from './ShoeSizeField';

const SECTIONS = {
  diver: ['displayName', 'birthDate'],
  body: ['bodyWeightKg', 'heightCm', 'shoeSizeEU', 'suitSize'],
  paperwork: [
    'phone',
    'nationality',
    'emergencyName',
    'emergencyPhone',
    'medicalOn',
  ],
  experience: ['priorDiveCount', 'priorDeepestM', 'priorLastDiveOn'],
} as const;
type SectionName = keyof typeof SECTIONS;

/** The birthday picker opens this far back, near most divers' year. */
const TYPICAL_AGE_MONTHS = 35 * 12;

interface Props {
  profile: Profile;
  unfolded: readonly SectionName[];
}

function ProfileForm({profile, unfolded}: Props): ReactElement {
  const {t} = useTranslation();
  const {records} = useAccount();
  const today = useToday();
  const form = useSchemaForm(profileSchema, profile);
  const {errors} = useFormState({control: form.control});
  const field = (
    name: (typeof SECTIONS)[SectionName][number],
  ): FieldProps<Profile> => ({
    form,
    name,
    label: t(`more.profile.fields.${name}`),
  });
  const section = (name: SectionName) => ({
    title: t(`more.profile.sections.${name}`),
    summary: t(`more.profile.purposes.${name}`),
    initiallyOpen: unfolded.includes(name),
    hasError: SECTIONS[name].some(member => errors[member]),
  });

  return (
    <FormScreen
      title={t('more.profile.title')}
      form={form}
      onSave={(_, update) =>
        records.save([{type: 'profile', id: PROFILE_ID, update}])
      }>
      <Disclosure {...section('diver')}>
        <TextField
          {...field('displayName')}
          hint={t('more.profile.nameHint')}
          autoComplete="name"
        />
        <DateField
          {...field('birthDate')}
          clearable
          startsWithYear
          opensAt={addMonths(today, -TYPICAL_AGE_MONTHS)}
          max={today}
        />
      </Disclosure>
      <Disclosure {...section('body')}>
        <SideBySide>
          <QuantityField
            {...field('bodyWeightKg')}
            quantity="bodyWeight"
            next="heightCm"
          />
          <HeightField {...field('heightCm')} next="shoeSizeEU" />
        </SideBySide>
        <SideBySide>
          <ShoeSizeField {...field('shoeSizeEU')} next="suitSize" />
          <TextField {...field('suitSize')} autoCapitalize="characters" />
        </SideBySide>
      </Disclosure>
      <Disclosure {...section('paperwork')}>
        <TextField
          {...field('phone')}
          inputMode="tel"
          autoComplete="tel"
          next="nationality"
        />
        <TextField {...field('nationality')} next="emergencyName" />
        <TextField {...field('emergencyName')} next="emergencyPhone" />
        <TextField {...field('emergencyPhone')} inputMode="tel" />
        <DateField {...field('medicalOn')} clearable max={today} />
      </Disclosure>
      <Disclosure {...section('experience')}>
        <NumberField
          {...field('priorDiveCount')}
          range={PRIOR_DIVE_COUNTS}
          hint={t('more.profile.purposes.experience')}
          next="priorDeepestM"
        />
        <SideBySide>
          <QuantityField {...field('priorDeepestM')} quantity="depth" />
          <DateField
            {...field('priorLastDiveOn')}
            clearable
            startsWithYear
            max={today}
          />
        </SideBySide>
      </Disclosure>
    </FormScreen>
  );
}

export function ProfileScreen({route}: RouteProps<'Profile'>): ReactElement {
  const profile = useProfile();
  return profile ? (
    <ProfileForm
      profile={profile}
      unfolded={route.params ? [route.params.section] : ['diver', 'body']}
    />
  ) : (
    <Absent />
  );
}
