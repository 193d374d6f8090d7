import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ThemeColor} from '../../stylesheets/themes';
import {
  fonts,
  type FontWeight,
  type TextVariant,
  typeScale,
} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typeScale[variant],
        {color: theme[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
      {...rest}
    />
  );
}
