import Calculator from 'lucide-react-native/icons/calculator';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {calculatorSchema, kitToWear} from '../../models/advice/calculator';
import {stepOfSuit} from '../../models/advice/steps';
import {isPresent} from '../../models/collections';
import {readAdvice} from '../../services/advice-service';
import {joinFacts} from '../../translation/formatter';
import {Button} from '../generic/Button';
import type {DiveFormProps} from '../generic/dive/dive-field';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';

const questionSchema = calculatorSchema.omit({
  bodyWeightKg: true,
  heightCm: true,
});

/** Offers to fill an empty suit or lead, once there is a temperature to advise on. */
export function AdviceOffer({form}: DiveFormProps): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const values = useWatch({control: form.control});
  const lacksSuit = !values.suitType;
  const suitStep = stepOfSuit(values);
  // Lead cannot be advised for a suit of unknown thickness.
  const lacksLead =
    !isPresent(values.leadKg) && (lacksSuit || suitStep !== null);
  const question =
    lacksSuit || lacksLead
      ? questionSchema.safeParse({...values, suitStep}).data
      : undefined;
  const advice = useLiveQuery({
    key: ['advice', question],
    topics: ['profile'],
    read: async data => (question ? readAdvice(data, question) : null),
    keepPrevious: true,
  });
  if (!question || !advice) {
    return null;
  }

  const advised = kitToWear(advice, format.units);
  const suit = lacksSuit ? advised : null;
  const leadKg = lacksLead ? advised.leadKg : null;
  const kit = joinFacts(
    suit && format.suit(suit),
    format.quantity('lead', leadKg),
  );

  function accept(): void {
    if (suit) {
      form.setValue('suitType', suit.suitType);
      form.setValue('suitThicknessMm', suit.suitThicknessMm);
    }
    if (leadKg !== null) {
      form.setValue('leadKg', leadKg);
    }
  }

  return kit ? (
    <Button
      kind="secondary"
      icon={Calculator}
      label={t('advice.use', {kit})}
      onPress={accept}
    />
  ) : null;
}
