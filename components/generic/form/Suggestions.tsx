import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../../stylesheets/tokens';
import {Chip} from '../Chip';
import type {Glyph} from '../Icon';

interface Props {
  names: readonly string[];
  icon?: Glyph;
  onPick: (name: string) => void;
}

export function Suggestions({names, icon, onPick}: Props): ReactElement | null {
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
        <Chip
          key={name}
          icon={icon}
          label={name}
          onPress={() => onPick(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({line: {gap: space.sm}});
