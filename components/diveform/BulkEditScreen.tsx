import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BULK_FIELDS,
  type BulkPart,
  TAG_MODES,
  type TagMode,
} from '../../models/dives/bulk-edit';
import {diveSchema} from '../../models/dives/dive';
import {problem} from '../../models/fields';
import {
  editDivesTogether,
  haveRoomForTags,
} from '../../services/logbook/dive-service';
import {useAccount} from '../../store/hooks';
import {CheckMark} from '../generic/CheckMark';
import {useDiveField} from '../generic/dive/dive-field';
import {BuddyField, PlaceField, TagsField} from '../generic/dive/LabelFields';
import {SuitFields} from '../generic/dive/SuitFields';
import {TankFields} from '../generic/dive/TankFields';
import {FormScreen} from '../generic/form/FormScreen';
import {QuantityField} from '../generic/form/NumberField';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {Column, Divider} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {Segments} from '../generic/Segments';
import type {RouteProps} from '../routes';

const PARTS = Object.keys(BULK_FIELDS) as BulkPart[];

/** The form edits a pattern dive, from which only the ticked parts are copied. */
const PATTERN = {date: '2000-01-01', maxDepthM: 1, bottomTimeMin: 1};

export function BulkEditScreen({route}: RouteProps<'BulkEdit'>): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const {diveIds} = route.params;
  const [parts, setParts] = useState<BulkPart[]>([]);
  const [tagMode, setTagMode] = useState<TagMode>('add');
  const schema = diveSchema.refine(
    values => haveRoomForTags(account, diveIds, {parts, values, tagMode}),
    problem('noRoomForTags', 'tags'),
  );
  const form = useSchemaForm(schema, PATTERN);
  const field = useDiveField(form);

  const editors: Record<BulkPart, ReactElement> = {
    suit: <SuitFields form={form} />,
    lead: <QuantityField {...field('leadKg')} quantity="lead" />,
    tank: <TankFields form={form} />,
    buddy: <BuddyField form={form} />,
    location: <PlaceField form={form} kind="location" />,
    tags: (
      <>
        <Segments
          label={t('diveForm.bulk.tagMode')}
          options={TAG_MODES.map(value => ({
            value,
            label: t(`diveForm.bulk.tagModes.${value}`),
          }))}
          value={tagMode}
          onChange={setTagMode}
        />
        <TagsField form={form} />
      </>
    ),
  };

  function toggle(part: BulkPart): void {
    BULK_FIELDS[part].forEach(name => form.resetField(name));
    setParts(
      parts.includes(part)
        ? parts.filter(other => other !== part)
        : [...parts, part],
    );
  }

  return (
    <FormScreen
      title={t('diveForm.bulk.title', {count: diveIds.length})}
      subtitle={t('diveForm.bulk.intro')}
      form={form}
      onSave={values =>
        editDivesTogether(account, diveIds, {parts, values, tagMode})
      }>
      <Column>
        {PARTS.map(part => {
          const checked = parts.includes(part);
          return (
            <Column key={part} gap="md">
              <ListRow
                title={t(`dive.fields.${BULK_FIELDS[part][0]}`)}
                leading={<CheckMark checked={checked} />}
                choice={{role: 'checkbox', checked}}
                onPress={() => toggle(part)}
              />
              {checked && editors[part]}
              {checked && <Divider />}
            </Column>
          );
        })}
      </Column>
    </FormScreen>
  );
}
