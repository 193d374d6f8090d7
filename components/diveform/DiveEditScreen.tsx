import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dive, DiveData} from '../../models/dives/dive';
import {
  diveFormSchema,
  namedDiveFormSchema,
} from '../../models/dives/dive-form';
import {editDive} from '../../services/logbook/dive-service';
import {useAccount} from '../../store/hooks';
import {Absent} from '../generic/Absent';
import {AllDiveFields} from '../generic/dive/DiveFields';
import {FormScreen} from '../generic/form/FormScreen';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {useSchemaForm} from '../generic/form/use-schema-form';
import type {RouteProps} from '../routes';

function DiveForm({dive}: {dive: Dive}): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const form = useSchemaForm<DiveData>(
    dive.site === null ? diveFormSchema : namedDiveFormSchema,
    dive,
  );
  return (
    <FormScreen
      title={t('log.editDive')}
      form={form}
      onSave={(_, changes) => editDive(account, dive.id, changes)}>
      <AllDiveFields form={form} />
    </FormScreen>
  );
}

export function DiveEditScreen({route}: RouteProps<'DiveEdit'>): ReactElement {
  return (
    <RecordToEdit type="dive" id={route.params.diveId}>
      {dive => (dive ? <DiveForm dive={dive} /> : <Absent record={dive} />)}
    </RecordToEdit>
  );
}
