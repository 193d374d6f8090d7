import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {CANVAS} from '../../assets/signals/drawing';
import {signalPaths} from '../../assets/signals/pictures';
import type {Signal} from '../../models/signals';
import {radius} from '../../stylesheets/tokens';

interface Props {
  signal: Signal;
}

/** A square as wide as its parent. Screen readers get the text beside it. */
export function SignalPicture({signal}: Props): ReactElement {
  const paths = useMemo(
    () =>
      signalPaths(signal).map((path, index) => <Path key={index} {...path} />),
    [signal],
  );
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {paths}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
