import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, TONES} from '../../stylesheets/themes';
import {radius} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** The tinted square at the start of a row. */
export function IconTile({
  icon,
  tone = 'info',
  size = 40,
}: Props): ReactElement {
  const theme = useTheme();
  const {ink, ground} = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: theme[ground]},
      ]}>
      <Icon glyph={icon} color={ink} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
