import {useWindowDimensions} from 'react-native';

/** Above this font scale, a long word no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
