import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type Certification,
  type CertificationData,
  certificationSchema,
} from '../../models/cards/certification';
import {
  KNOWN_AGENCIES,
  knownLevelsOf,
  namesMatching,
} from '../../models/cards/levels';
import type {CardSide} from '../../models/cards/wallet';
import {SwitchField} from '../generic/form/ChoiceField';
import {DateField} from '../generic/form/DateField';
import {QuantityField} from '../generic/form/NumberField';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {TextField} from '../generic/form/TextField';
import type {FieldProps} from '../generic/form/use-field';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {SideBySide} from '../generic/Layout';
import type {RouteProps} from '../routes';
import {CardForm} from './CardForm';
import {useLevelDefaults} from './use-level-defaults';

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
