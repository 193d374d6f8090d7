import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GEAR_CATEGORIES, type GearCategory} from '../../models/gear/gear';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {CheckMark} from './CheckMark';
import {GearPictogram} from './GearPictogram';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Whether one category can be chosen, or several. */
  choice: 'radio' | 'checkbox';
  pictogramSize: number;
  chosen: ReadonlyArray<GearCategory | null>;
  onPress: (category: GearCategory) => void;
}

export function GearCategoryGrid({
  label,
  choice,
  pictogramSize,
  chosen,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View
      role={choice === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}>
      {GEAR_CATEGORIES.map(category => {
        const isChosen = chosen.includes(category);
        return (
          <Touchable
            key={category}
            role={choice}
            aria-checked={isChosen}
            onPress={() => onPress(category)}
            style={[styles.cell, isChosen && styles.chosen]}>
            <GearPictogram category={category} size={pictogramSize} />
            <Text variant="label" align="center">
              {t(`gear.categories.${category}`)}
            </Text>
            {isChosen && (
              <View style={styles.corner}>
                <CheckMark checked />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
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
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: theme.panel,
    borderRadius: radius.card,
    backgroundColor: theme.panel,
  },
  chosen: {borderColor: theme.action},
  corner: {position: 'absolute', top: -space.xs, right: -space.xs},
}));
