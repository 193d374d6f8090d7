import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Comfort} from '../../models/dives/dive';
import {useTheme} from '../../stylesheets/use-theme';

/** A diamond, a dot and a triangle, so that colour is not needed to tell them apart. */
const MARKS = {
  cold: {color: 'action', outline: 'm0-6.5l6.5 6.5-6.5 6.5-6.5-6.5Z'},
  ok: {color: 'green', outline: 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0Z'},
  warm: {color: 'sun', outline: 'm0-6l6 10.5h-12Z'},
} as const;

interface Props {
  comfort: Comfort;
  centres: ReadonlyArray<{x: number; y: number}>;
}

export function ComfortMarks({comfort, centres}: Props): ReactElement {
  const theme = useTheme();
  const {color, outline} = MARKS[comfort];
  return (
    <Path
      d={centres.map(({x, y}) => `M${x} ${y}${outline}`).join('')}
      fill={theme[color]}
      stroke={theme.page}
    />
  );
}
