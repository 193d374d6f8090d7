import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as randomId} from 'uuid';
import type {Gear} from '../../models/gear/gear';
import {gearFormSchema, newGearEdits} from '../../models/gear/gear-form';
import {useAccount} from '../../store/hooks';
import {FormScreen} from '../generic/form/FormScreen';
import {RecordToEdit} from '../generic/form/RecordToEdit';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useToday} from '../generic/hooks/use-today';
import type {RouteProps} from '../routes';
import {CategoryField} from './CategoryField';
import {GearFields} from './GearFields';

function GearEditor({item}: {item: Gear | null}): ReactElement {
  const {t} = useTranslation();
  const {records} = useAccount();
  const today = useToday();
  const form = useSchemaForm(gearFormSchema(today), item ?? {addedOn: today});
  const category = useWatch({control: form.control, name: 'category'});
  return (
    <FormScreen
      title={t(item ? 'gear.edit' : 'gear.add')}
      form={form}
      onSave={(values, changes) =>
        records.save(
          item
            ? [{type: 'gear', id: item.id, update: changes}]
            : newGearEdits(values, randomId),
        )
      }>
      <CategoryField form={form} />
      {category && <GearFields form={form} category={category} isNew={!item} />}
    </FormScreen>
  );
}

export function GearForm({route}: RouteProps<'GearForm'>): ReactElement {
  return (
    <RecordToEdit type="gear" id={route.params?.gearId}>
      {item => <GearEditor item={item} />}
    </RecordToEdit>
  );
}
