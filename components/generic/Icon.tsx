import type Anchor from 'lucide-react-native/icons/anchor';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ThemeColor} from '../../stylesheets/themes';
import {useTheme} from '../../stylesheets/use-theme';

export type Glyph = typeof Anchor;

interface Props {
  glyph: Glyph;
  color?: ThemeColor;
  size?: number;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({
  glyph: Drawing,
  color = 'text',
  size = 20,
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={theme[color]} size={size} />
    </View>
  );
}
