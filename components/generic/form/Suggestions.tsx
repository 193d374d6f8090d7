import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../../stylesheets/tokens';
import {Chip} from '../Chip';

interface Props {
  names: readonly string[];
  onPick: (name: string) => void;
}

export function Suggestions({names, onPick}: Props): ReactElement | null {
  if (names.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}>
      {names.map(name => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({line: {gap: space.sm}});
