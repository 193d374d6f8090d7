import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {MARK} from '../../assets/mark';
import {useTheme} from '../../stylesheets/use-theme';

export const APP_NAME = 'Leadline';

/** A sounding lead on its line, under a wave. */
export function Mark({size}: {size: number}): ReactElement {
  const {white, sea, navy} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle {...MARK.circle} fill={white} />
      <Path d={MARK.water} fill={sea} />
      <Path d={MARK.line} stroke={navy} strokeWidth={MARK.lineWidth} />
      <Path d={MARK.lead} fill={white} />
      <Circle
        {...MARK.circle}
        fill="none"
        stroke={navy}
        strokeWidth={MARK.rimWidth}
      />
    </Svg>
  );
}
