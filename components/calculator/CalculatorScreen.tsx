import {type ReactElement, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {adviseFromDigest} from '../../models/advice';
import {
  answerableInputs,
  calculatorSchema,
  kitToWear,
  OPENING_INPUTS,
} from '../../models/advice/calculator';
import {nearestWholeDegree} from '../../models/advice/comfort-chart';
import type {Digest} from '../../models/advice/question';
import {isPresent, pick} from '../../models/collections';
import type {Profile} from '../../models/profile';
import {readDigest} from '../../services/advice-service';
import {Absent} from '../generic/Absent';
import {Button} from '../generic/Button';
import {DeepPanel} from '../generic/DeepPanel';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery, useProfile} from '../generic/hooks/use-live-query';
import {Row} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {type RouteProps, useAppNavigation} from '../routes';
import {Answer} from './Answer';
import {AnswerBar} from './AnswerBar';
import {CitedDives} from './CitedDives';
import {ComfortSection} from './ComfortSection';
import {Inputs} from './Inputs';
import {LeadSection} from './LeadSection';
import {RateDives} from './RateDives';
import {SuitNotes} from './SuitNotes';
import {TemperatureStepper} from './TemperatureStepper';
import {WeightCheck} from './WeightCheck';
import {WhyLine} from './WhyLine';

const CONDITIONS = [
  'waterTempC',
  'waterType',
  'tankMaterial',
  'tankLitres',
] as const;

interface Props {
  profile: Profile;
  digest: Digest;
  waterTempC?: number;
}

function Calculator({profile, digest, waterTempC}: Props): ReactElement {
  const {t} = useTranslation();
  const {units} = useFormat();
  const navigation = useAppNavigation();
  const {bodyWeightKg, heightCm} = profile;
  const form = useSchemaForm(
    calculatorSchema,
    {
      ...OPENING_INPUTS,
      waterTempC:
        waterTempC ?? nearestWholeDegree(OPENING_INPUTS.waterTempC, units),
      bodyWeightKg,
      heightCm,
    },
    'onChange',
  );
  const typed = useWatch({control: form.control});
  const inputs = answerableInputs(typed);
  const advice = inputs && adviseFromDigest(inputs, digest);
  const dives = digest.byTemperature;
  const [answerY, setAnswerY] = useState(0);

  // The diver may come back from adding these to their profile.
  useEffect(() => {
    form.setValue('bodyWeightKg', bodyWeightKg);
    form.setValue('heightCm', heightCm);
    form.clearErrors(['bodyWeightKg', 'heightCm']);
  }, [form, bodyWeightKg, heightCm]);

  function logDive(): void {
    if (inputs && advice) {
      navigation.navigate('DayEntry', {
        kit: {...pick(inputs, CONDITIONS), ...kitToWear(advice, units)},
      });
    }
  }

  const bar = inputs && advice && (
    <AnswerBar advice={advice} waterTempC={inputs.waterTempC} />
  );
  return (
    <Screen pinned={{fromY: answerY, content: bar}}>
      <PageTitle title={t('log.calculator')} />
      {/* Above the answer, whose height would otherwise move the buttons between taps. */}
      <TemperatureStepper form={form} />
      <DeepPanel onLayout={({nativeEvent}) => setAnswerY(nativeEvent.layout.y)}>
        <Answer
          advice={advice}
          waterType={inputs?.waterType}
          lacksWeight={!isPresent(typed.bodyWeightKg)}
        />
        <WhyLine advice={advice} dives={dives} />
      </DeepPanel>
      <Row wrap>
        <WeightCheck style={styles.action} />
        <Button
          label={t('advice.logWithKit')}
          disabled={!advice}
          onPress={logDive}
          style={styles.action}
        />
      </Row>
      <Inputs form={form} profile={profile} />
      {inputs && advice && (
        <>
          <SuitNotes advice={advice} inputs={inputs} />
          <ComfortSection
            waterTempC={inputs.waterTempC}
            dives={dives}
            onPick={picked => form.setValue('waterTempC', picked)}
          />
          <CitedDives advice={advice} />
          <RateDives waterTempC={inputs.waterTempC} dives={dives} />
          <LeadSection advice={advice} />
        </>
      )}
    </Screen>
  );
}

export function CalculatorScreen({
  route,
}: RouteProps<'Calculator'>): ReactElement {
  const profile = useProfile();
  const digest = useLiveQuery({
    key: ['adviceDigest'],
    topics: ['dive'],
    read: readDigest,
  });
  return profile && digest ? (
    <Calculator
      profile={profile}
      digest={digest}
      waterTempC={route.params?.waterTempC}
    />
  ) : (
    <Absent />
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1}});
