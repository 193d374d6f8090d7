import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {lastDayOfYearFrom, renewalOf} from '../../models/cards/cover';
import {
  type Insurance,
  type InsuranceData,
  insuranceSchema,
} from '../../models/cards/insurance';
import type {CardSide} from '../../models/cards/wallet';
import {Chip} from '../generic/Chip';
import {DateField} from '../generic/form/DateField';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {TextField} from '../generic/form/TextField';
import type {FieldProps} from '../generic/form/use-field';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {useProfile} from '../generic/hooks/use-live-query';
import {useNotificationPermission} from '../generic/hooks/use-notification-permission';
import {useToday} from '../generic/hooks/use-today';
import {Column, Row, SideBySide} from '../generic/Layout';
import {type RouteProps, useAppNavigation} from '../routes';
import {CardForm} from './CardForm';

interface Props {
  policy: Insurance | null;
  initial: Partial<InsuranceData>;
}

function InsuranceEditor({policy, initial}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const notifications = useNotificationPermission();
  const form = useSchemaForm(insuranceSchema, initial);
  const [validFrom, validTo] = useWatch({
    control: form.control,
    name: ['validFrom', 'validTo'],
  });
  const yearEnd = lastDayOfYearFrom(validFrom);

  const field = (
    name: Exclude<keyof InsuranceData, CardSide>,
  ): FieldProps<InsuranceData> => ({
    form,
    name,
    label: t(`cards.fields.${name}`),
  });

  function finish(): void {
    if (profile?.insuranceReminders !== false) {
      void notifications.ask();
    }
    navigation.goBack();
  }

  return (
    <CardForm type="insurance" card={policy} form={form} onSaved={finish}>
      <TextField {...field('insurer')} next="policyNumber" />
      <TextField {...field('policyNumber')} autoCapitalize="characters" />
      <Column gap="xs">
        <SideBySide>
          <DateField {...field('validFrom')} />
          <DateField {...field('validTo')} opensAt={validFrom} />
        </SideBySide>
        {!validTo && (
          <Row>
            <Chip
              label={t('cards.oneYear', {date: format.date(yearEnd)})}
              onPress={() =>
                form.setValue('validTo', yearEnd, {shouldValidate: true})
              }
            />
          </Row>
        )}
      </Column>
      <TextField {...field('emergencyPhone')} inputMode="tel" />
    </CardForm>
  );
}

export function InsuranceForm({
  route: {params},
}: RouteProps<'InsuranceForm'>): ReactElement {
  const today = useToday();
  return (
    <RecordToEdit type="insurance" id={params?.insuranceId}>
      {policy =>
        policy && params?.renews ? (
          <InsuranceEditor policy={null} initial={renewalOf(policy, today)} />
        ) : (
          <InsuranceEditor
            policy={policy}
            initial={policy ?? {validFrom: today}}
          />
        )
      }
    </RecordToEdit>
  );
}
