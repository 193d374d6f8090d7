import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/tokens';
import {useIsLargeText} from './hooks/use-large-text';
import {Text} from './Text';

export interface Fact {
  label: string;
  /** A fact that is not recorded is left out. */
  value: string | null;
  /** Takes a row of its own. */
  isWide?: boolean;
}

interface Props {
  facts: readonly Fact[];
  columns?: number;
}

/** Blue labels over dark values. */
export function Facts({facts, columns = 2}: Props): ReactElement | null {
  const columnCount = useIsLargeText() ? Math.max(1, columns - 1) : columns;
  const recorded = facts.filter(fact => fact.value);
  if (recorded.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {recorded.map(({label, value, isWide}) => (
        <View
          key={label}
          style={[
            styles.cell,
            {width: `${isWide ? 100 : Math.floor(100 / columnCount)}%`},
          ]}>
          <Text variant="label" color="action">
            {label}
          </Text>
          <Text variant="heading" selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md},
  cell: {paddingRight: space.sm},
});
