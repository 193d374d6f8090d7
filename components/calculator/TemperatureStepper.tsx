import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type CalculatorInputs,
  calculatorSchema,
  OPENING_INPUTS,
} from '../../models/advice/calculator';
import {stepValue} from '../../models/units';
import {space, typeScale} from '../../stylesheets/tokens';
import {QuantityField} from '../generic/form/NumberField';
import type {Form} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';

interface Props {
  form: Form<CalculatorInputs>;
}

export function TemperatureStepper({form}: Props): ReactElement {
  const {t} = useTranslation();
  const {units} = useFormat();

  function step(by: 1 | -1): void {
    const current = calculatorSchema.shape.waterTempC.safeParse(
      form.getValues('waterTempC'),
    ).data;
    form.setValue(
      'waterTempC',
      stepValue('temperature', current ?? OPENING_INPUTS.waterTempC, by, units),
      {shouldValidate: true},
    );
  }

  return (
    <View style={styles.stepper}>
      <Column fill>
        <QuantityField
          form={form}
          name="waterTempC"
          label={t('dive.fields.waterTempC')}
          quantity="temperature"
        />
      </Column>
      <Row style={styles.besideTheBox}>
        <IconButton
          filled
          icon={Minus}
          label={t('advice.colder')}
          onPress={() => step(-1)}
        />
        <IconButton
          filled
          icon={Plus}
          label={t('advice.warmer')}
          onPress={() => step(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  besideTheBox: {marginTop: typeScale.label.lineHeight + space.xs},
});
