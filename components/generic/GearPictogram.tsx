import {memo, type ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import type {GearCategory} from '../../models/gear/gear';
import {darkTheme, lightTheme, type Theme} from '../../stylesheets/themes';
import {useTheme} from '../../stylesheets/use-theme';
import {ARTWORK_SIDE, GEAR_ARTWORK, type Paint} from './gear-artwork';

interface Props {
  category: GearCategory;
  size: number;
}

/** On a dark page the outline merges with the ground, so the fills carry the shape. */
function paintsOf(theme: Theme): Record<Paint, string> {
  return theme === darkTheme
    ? {
        ink: theme.page,
        deep: theme.lagoon,
        sky: lightTheme.water,
        paper: theme.white,
      }
    : {ink: theme.navy, deep: theme.sea, sky: theme.sky, paper: theme.white};
}

/** Decorative: name the category in text beside it. */
export const GearPictogram = memo(function Pictogram({
  category,
  size,
}: Props): ReactElement {
  const paints = paintsOf(useTheme());
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${ARTWORK_SIDE} ${ARTWORK_SIDE}`}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {GEAR_ARTWORK[category].map(({path, fill, stroke, ...rest}, index) => (
          <Path
            key={index}
            d={path}
            fill={fill ? paints[fill] : 'none'}
            stroke={stroke && paints[stroke]}
            {...rest}
          />
        ))}
      </G>
    </Svg>
  );
});
