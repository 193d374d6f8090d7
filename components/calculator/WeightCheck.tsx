import Weight from 'lucide-react-native/icons/weight';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {WEIGHT_CHECK} from '../../models/advice/calculator';
import {unitOf} from '../../models/units';
import {space} from '../../stylesheets/tokens';
import {Button, type ButtonProps} from '../generic/Button';
import {useFormat} from '../generic/hooks/use-format';
import {Column} from '../generic/Layout';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';

const STEPS = ['surface', 'adjust', 'end'] as const;

function Steps(): ReactElement[] {
  const {t} = useTranslation();
  const format = useFormat();
  const taught = (quantity: keyof typeof WEIGHT_CHECK.metric): string =>
    format.inUnit(
      WEIGHT_CHECK[format.units][quantity],
      unitOf(quantity, format.units),
    );
  const figures = {
    gas: taught('lead'),
    depth: taught('depth'),
    pressure: taught('pressure'),
  };
  return STEPS.map((step, index) => (
    <View key={step} style={styles.step}>
      <Text variant="subtitle" color="action">
        {index + 1}
      </Text>
      <Column fill>
        <Text>{t(`advice.check.${step}`, figures)}</Text>
      </Column>
    </View>
  ));
}

export function WeightCheck({style}: Pick<ButtonProps, 'style'>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={Weight}
        label={t('advice.check.title')}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t('advice.check.title')} onClose={() => setOpen(false)}>
          <Text color="quiet">{t('advice.startingPoint')}</Text>
          <Steps />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({step: {flexDirection: 'row', gap: space.lg}});
