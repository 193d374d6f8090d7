import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GEAR_CATEGORIES, type GearCategory} from '../../models/gear/gear';
import type {GearFormValues} from '../../models/gear/gear-form';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {FieldFrame} from '../generic/form/FieldFrame';
import {useField} from '../generic/form/use-field';
import type {Form} from '../generic/form/use-schema-form';
import {GearPictogram} from '../generic/GearPictogram';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {GearTile} from './GearTile';

interface Props {
  form: Form<GearFormValues>;
}

/** A grid of the pictograms, which folds to one row once the diver has chosen. */
export function CategoryField({form}: Props): ReactElement {
  const styles = useStyles();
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
      <View role="radiogroup" aria-label={labelling.label} style={styles.grid}>
        {GEAR_CATEGORIES.map(category => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === value}
            onPress={() => choose(category)}
            style={[styles.cell, category === value && styles.chosen]}>
            <GearPictogram category={category} size={72} />
            <Text variant="label" align="center">
              {t(`gear.categories.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(theme => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  // No fixed width, so that a long word or large text widens its cell instead of breaking.
  cell: {
    flexGrow: 1,
    minWidth: '31.5%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: theme.panel,
    borderRadius: radius.card,
    backgroundColor: theme.panel,
  },
  chosen: {borderColor: theme.action},
}));
