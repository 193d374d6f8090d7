import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Advice, advise} from '../../models/advice';
import {
  answerableInputs,
  type CalculatorInputs,
  calculatorSchema,
  OPENING_INPUTS,
} from '../../models/advice/calculator';
import type {LoggedDive} from '../../models/advice/question';
import {SUIT_OF_STEP} from '../../models/advice/steps';
import {pick} from '../../models/collections';
import type {DiveData} from '../../models/dives/dive';
import type {Profile} from '../../models/profile';
import {type UnitSystem, wearableLeadKg} from '../../models/units';
import {readTeachingDives} from '../../services/advice-service';
import {Absent} from '../generic/Absent';
import {Button} from '../generic/Button';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery, useProfile} from '../generic/hooks/use-live-query';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {type RouteProps, useAppNavigation} from '../routes';
import {Answer} from './Answer';
import {ComfortSection} from './ComfortSection';
import {Inputs} from './Inputs';
import {LeadSection} from './LeadSection';
import {RateDives} from './RateDives';
import {SuitNotes} from './SuitNotes';
import {WhyLine} from './WhyLine';

function kitOf(
  inputs: CalculatorInputs,
  {leadStep, leadKg}: Advice,
  units: UnitSystem,
): Partial<DiveData> {
  return {
    ...pick(inputs, ['waterTempC', 'waterType', 'tankMaterial', 'tankLitres']),
    ...SUIT_OF_STEP[leadStep],
    leadKg: leadKg === null ? null : wearableLeadKg(leadKg, units),
  };
}

interface Props {
  profile: Profile;
  dives: LoggedDive[];
  waterTempC?: number;
}

function Calculator({
  profile,
  dives,
  waterTempC = OPENING_INPUTS.waterTempC,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {units} = useFormat();
  const navigation = useAppNavigation();
  const {bodyWeightKg, heightCm} = profile;
  const form = useSchemaForm(
    calculatorSchema,
    {...OPENING_INPUTS, waterTempC, bodyWeightKg, heightCm},
    'onChange',
  );
  const typed = useWatch({control: form.control});
  const inputs = answerableInputs(typed);
  const advice = inputs && advise(inputs, dives);

  // The diver may come back from adding these to their profile.
  useEffect(() => {
    form.setValue('bodyWeightKg', bodyWeightKg);
    form.setValue('heightCm', heightCm);
    form.clearErrors(['bodyWeightKg', 'heightCm']);
  }, [form, bodyWeightKg, heightCm]);

  return (
    <Screen stickyIndex={1}>
      <PageTitle title={t('log.calculator')} />
      <Answer
        advice={advice}
        lacksWeight={(typed.bodyWeightKg ?? null) === null}
      />
      <WhyLine advice={advice} dives={dives} />
      <Inputs form={form} profile={profile} />
      {inputs && advice && <SuitNotes advice={advice} inputs={inputs} />}
      {inputs && (
        <ComfortSection waterTempC={inputs.waterTempC} dives={dives} />
      )}
      {inputs && <RateDives waterTempC={inputs.waterTempC} dives={dives} />}
      {advice && <LeadSection advice={advice} />}
      {inputs && advice && (
        <Button
          icon={Plus}
          label={t('advice.logWithKit')}
          onPress={() =>
            navigation.navigate('DayEntry', {kit: kitOf(inputs, advice, units)})
          }
        />
      )}
    </Screen>
  );
}

export function CalculatorScreen({
  route,
}: RouteProps<'Calculator'>): ReactElement {
  const profile = useProfile();
  const dives = useLiveQuery({
    key: ['teachingDives'],
    topics: ['dive'],
    read: readTeachingDives,
  });
  return profile && dives ? (
    <Calculator
      profile={profile}
      dives={dives}
      waterTempC={route.params?.waterTempC}
    />
  ) : (
    <Absent />
  );
}
