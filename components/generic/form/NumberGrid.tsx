import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame} from './FieldFrame';

export interface NumberChoices {
  label: string;
  values: readonly number[];
  chosen: number | undefined;
  show?: (value: number) => string;
  columns?: number;
}

interface Props extends NumberChoices {
  /** Without it, the grid is disabled. */
  onPick?: (value: number) => void;
}

export function countTo(end: number, step: number = 1): number[] {
  return Array.from({length: end / step}, (_, index) => index * step);
}

export function NumberGrid({
  label,
  values,
  chosen,
  show = String,
  columns = 6,
  onPick,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            disabled={!onPick}
            onPress={() => onPick?.(value)}
            style={[
              styles.cell,
              {width: `${Math.floor(100 / columns)}%`},
              value === chosen && styles.chosen,
            ]}>
            <Text
              weight="semibold"
              color={value === chosen ? 'onAction' : 'text'}>
              {show(value)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(theme => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: theme.panel,
  },
  cell: {flexGrow: 1, alignItems: 'center', borderRadius: radius.control},
  chosen: {backgroundColor: theme.action},
}));
