import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

interface Props {
  label: string;
  onPress: () => void;
}

export function PanelLink({label, onPress}: Props): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Text variant="label" color="white" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
