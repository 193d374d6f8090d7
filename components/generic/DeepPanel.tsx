import {type ReactElement, useId} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../stylesheets/use-theme';

/** Deep water behind a screen's main figures. Write on it in `white` and `mist`. */
export function DeepPanel({children, style, ...rest}: ViewProps): ReactElement {
  const styles = useStyles();
  const {sea, abyss, white} = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.panel, style]} {...rest}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0.5} y2={1}>
              <Stop offset={0} stopColor={sea} />
              <Stop offset={1} stopColor={abyss} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
          <Path d="M0 68q20-16 42-7t58-14v53H0Z" fill={white} opacity={0.05} />
          <Path d="M0 88q22-12 48-3t52-8v23H0Z" fill={white} opacity={0.05} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  panel: {
    overflow: 'hidden',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: theme.abyss,
  },
}));
