import {render, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet, Text} from 'react-native';
import {SideBySide} from '../../components/generic/Layout';

test.each([
  [1, 'row'],
  [1.3, 'row'],
  [1.5, 'column'],
])('at font scale %d, SideBySide lays out a %s', (fontScale, expected) => {
  Dimensions.set({window: {width: 360, height: 740, scale: 2, fontScale}});
  render(
    <SideBySide>
      <Text>Packing</Text>
      <Text>Paperwork</Text>
    </SideBySide>,
  );

  const {flexDirection = 'column'} = StyleSheet.flatten(
    screen.root.props.style,
  );
  expect(flexDirection).toBe(expected);
});
