import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as randomId} from 'uuid';
import type {ServiceRecord} from '../../models/gear/gear';
import {serviceFormSchema} from '../../models/gear/gear-form';
import {useAccount} from '../../store/hooks';
import {DateField} from '../generic/form/DateField';
import {FormScreen} from '../generic/form/FormScreen';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {TextField} from '../generic/form/TextField';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {useRecord} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import type {RouteProps} from '../routes';

interface Props {
  gearId: string;
  record: ServiceRecord | null;
}

function ServiceEditor({gearId, record}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {records} = useAccount();
  const today = useToday();
  const item = useRecord('gear', gearId);
  const form = useSchemaForm(
    serviceFormSchema(today),
    record ?? {gearId, date: today},
  );
  return (
    <FormScreen
      title={t(record ? 'gear.service.edit' : 'gear.service.add')}
      subtitle={item ? format.gear(item) : undefined}
      form={form}
      onSave={(values, changes) =>
        records.save([
          record
            ? {type: 'service', id: record.id, update: changes}
            : {type: 'service', id: randomId(), create: values},
        ])
      }>
      <DateField form={form} name="date" label={t('gear.service.date')} />
      <TextField
        form={form}
        name="shop"
        next="notes"
        label={t('gear.service.shop')}
      />
      <TextField
        form={form}
        name="notes"
        label={t('gear.service.notes')}
        multiline
      />
    </FormScreen>
  );
}

export function ServiceForm({route}: RouteProps<'ServiceForm'>): ReactElement {
  const {gearId, serviceId} = route.params;
  return (
    <RecordToEdit type="service" id={serviceId}>
      {record => <ServiceEditor gearId={gearId} record={record} />}
    </RecordToEdit>
  );
}
