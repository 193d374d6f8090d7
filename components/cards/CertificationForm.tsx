import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type Certification,
  type CertificationData,
  certificationSchema,
} from '../../models/cards/certification';
import {
  findKnownLevel,
  KNOWN_AGENCIES,
  knownLevelsOf,
  namesMatching,
} from '../../models/cards/levels';
import type {CardSide} from '../../models/cards/wallet';
import {quotedDepthM} from '../../models/units';
import {SwitchField} from '../generic/form/ChoiceField';
import {DateField} from '../generic/form/DateField';
import {QuantityField} from '../generic/form/NumberField';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {TextField} from '../generic/form/TextField';
import type {FieldProps} from '../generic/form/use-field';
import {type Form, useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {SideBySide} from '../generic/Layout';
import type {RouteProps} from '../routes';
import {CardForm} from './CardForm';

/** Fills in flag and limit when the diver picks or types a known level, never on opening. */
function useLevelDefaults(form: Form<CertificationData>): void {
  const {units} = useFormat();
  useEffect(
    () =>
      form.watch(({agency, level}, {name}) => {
        const known =
          (name === 'agency' || name === 'level') &&
          findKnownLevel(agency ?? '', level ?? '');
        if (known) {
          form.setValue('aboveEntryLevel', known.aboveEntryLevel);
          form.setValue(
            'depthLimitM',
            known.depthLimitM && quotedDepthM(known.depthLimitM, units),
            {
              shouldValidate: true,
            },
          );
        }
      }).unsubscribe,
    [form, units],
  );
}

function CertificationEditor({
  card,
}: {
  card: Certification | null;
}): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(certificationSchema, card ?? {});
  const agency = useWatch({control: form.control, name: 'agency'}) ?? '';
  const level = useWatch({control: form.control, name: 'level'}) ?? '';
  const levels = agency ? knownLevelsOf(agency).map(known => known.level) : [];
  useLevelDefaults(form);

  const field = (
    name: Exclude<keyof CertificationData, CardSide>,
  ): FieldProps<CertificationData> => ({
    form,
    name,
    label: t(`cards.fields.${name}`),
  });

  return (
    <CardForm type="certification" card={card} form={form}>
      <TextField
        {...field('agency')}
        next="level"
        suggestions={namesMatching(KNOWN_AGENCIES, agency)}
      />
      <TextField
        {...field('level')}
        next="cardNumber"
        suggestions={namesMatching(levels, level)}
      />
      <TextField {...field('cardNumber')} autoCapitalize="characters" />
      <SideBySide>
        <DateField {...field('issuedOn')} clearable startsWithYear />
        <DateField {...field('expiresOn')} clearable startsWithYear />
      </SideBySide>
      <QuantityField
        {...field('depthLimitM')}
        hint={t('cards.depthLimitHint')}
        quantity="depth"
      />
      <SwitchField
        {...field('aboveEntryLevel')}
        hint={t('cards.aboveEntryHint')}
      />
    </CardForm>
  );
}

export function CertificationForm({
  route,
}: RouteProps<'CertificationForm'>): ReactElement {
  return (
    <RecordToEdit type="certification" id={route.params?.certificationId}>
      {card => <CertificationEditor card={card} />}
    </RecordToEdit>
  );
}
