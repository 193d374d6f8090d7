import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../stylesheets/use-theme';

export const APP_NAME = 'Leadline';

/** A sounding lead on its line, under a wave. */
export function Mark({size}: {size: number}): ReactElement {
  const {white, sea, navy} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={22.5} fill={white} />
      <Path
        d="M2 19q5.5-5.5 11-1t11 0 11 0 11 1A22.5 22.5 0 1 1 2 19Z"
        fill={sea}
      />
      <Path d="M24 2v16" stroke={navy} strokeWidth={2.4} />
      <Path
        d="M22.8 18h2.4v7.5h1.4l3.2 6L24 42.5l-5.8-11 3.2-6h1.4Z"
        fill={white}
      />
      <Circle
        cx={24}
        cy={24}
        r={22.5}
        fill="none"
        stroke={navy}
        strokeWidth={2.6}
      />
    </Svg>
  );
}
