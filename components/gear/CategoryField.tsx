import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GearCategory} from '../../models/gear/gear';
import type {GearFormValues} from '../../models/gear/gear-form';
import {FieldFrame} from '../generic/form/FieldFrame';
import {useField} from '../generic/form/use-field';
import type {Form} from '../generic/form/use-schema-form';
import {GearCategoryGrid} from '../generic/GearCategoryGrid';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {GearTile} from './GearTile';

interface Props {
  form: Form<GearFormValues>;
}

/** A grid of the pictograms, which folds to one row once the diver has chosen. */
export function CategoryField({form}: Props): ReactElement {
  const {t} = useTranslation();
  const [isChanging, setChanging] = useState(false);
  const {value, onChange, labelling} = useField<GearCategory, GearFormValues>({
    form,
    name: 'category',
    label: t('gear.fields.category'),
  });

  function choose(category: GearCategory): void {
    onChange(category);
    setChanging(false);
  }

  if (value !== null && !isChanging) {
    return (
      <ListRow
        leading={<GearTile category={value} size={48} />}
        title={t(`gear.categories.${value}`)}
        trailing={
          <Text weight="semibold" color="action">
            {t('actions.change')}
          </Text>
        }
        onPress={() => setChanging(true)}
      />
    );
  }
  return (
    <FieldFrame {...labelling}>
      <GearCategoryGrid
        label={labelling.label}
        choice="radio"
        pictogramSize={72}
        chosen={[value]}
        onPress={choose}
      />
    </FieldFrame>
  );
}
