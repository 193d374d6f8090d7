import Save from 'lucide-react-native/icons/save';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type CalculatorInputs,
  calculatorSchema,
} from '../../models/advice/calculator';
import {SUIT_STEPS} from '../../models/advice/steps';
import {isPresent} from '../../models/collections';
import {WATER_TYPES} from '../../models/dives/dive';
import {type Profile, PROFILE_ID} from '../../models/profile';
import {changedFields} from '../../models/sync/edits';
import {Button} from '../generic/Button';
import {TankFields} from '../generic/dive/TankFields';
import {ChoiceField, SegmentField} from '../generic/form/ChoiceField';
import {HeightField} from '../generic/form/HeightField';
import {QuantityField} from '../generic/form/NumberField';
import type {Form} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {useSave} from '../generic/hooks/use-save';
import {Column, SideBySide} from '../generic/Layout';

const bodySchema = calculatorSchema.pick({bodyWeightKg: true, heightCm: true});

interface Props {
  form: Form<CalculatorInputs>;
  profile: Profile;
}

function SaveBodyOffer({form, profile}: Props): ReactElement | null {
  const {t} = useTranslation();
  const save = useSave();
  const body = bodySchema.safeParse(useWatch({control: form.control})).data;
  // An emptied field is no reason to forget what the profile knows.
  const update = changedFields(profile, {
    bodyWeightKg: body?.bodyWeightKg ?? profile.bodyWeightKg,
    heightCm: body?.heightCm ?? profile.heightCm,
  });
  if (Object.keys(update).length === 0) {
    return null;
  }
  return (
    <Button
      kind="secondary"
      icon={Save}
      label={t('advice.saveToProfile')}
      onPress={() => save([{type: 'profile', id: PROFILE_ID, update}])}
    />
  );
}

export function Inputs({form, profile}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const hasWeight = useWatch({
    control: form.control,
    name: 'bodyWeightKg',
    compute: isPresent,
  });
  const suits = [
    {value: null, label: t('advice.suggestedSuit')},
    ...SUIT_STEPS.map(value => ({
      value,
      label: format.suitStep(value),
      detail: t(`advice.suitKinds.${value}`),
    })),
  ];
  return (
    <Column gap="md">
      <SideBySide>
        <SegmentField
          form={form}
          name="waterType"
          label={t('dive.fields.waterType')}
          options={WATER_TYPES.map(value => ({
            value,
            label: t(`dive.waterTypes.${value}`),
          }))}
        />
        <ChoiceField
          form={form}
          name="suitStep"
          label={t('advice.suitWorn')}
          options={suits}
        />
      </SideBySide>
      <SideBySide>
        <QuantityField
          form={form}
          name="bodyWeightKg"
          label={t('more.profile.fields.bodyWeightKg')}
          hint={hasWeight ? undefined : t('advice.needsWeight')}
          quantity="bodyWeight"
          next="heightCm"
        />
        <HeightField
          form={form}
          name="heightCm"
          label={t('more.profile.fields.heightCm')}
        />
      </SideBySide>
      <SaveBodyOffer form={form} profile={profile} />
      <TankFields form={form} />
    </Column>
  );
}
