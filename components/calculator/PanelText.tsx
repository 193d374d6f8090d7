import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../generic/Text';

interface Props {
  children: string;
}

export function PanelNote({children}: Props): ReactElement {
  return (
    <Text variant="secondary" color="white">
      {children}
    </Text>
  );
}

export function PanelLink({children}: Props): ReactElement {
  return (
    <Text variant="label" color="white" style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
