import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {DiveSummary} from '../../../services/logbook/logbook-service';
import {radius} from '../../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../../stylesheets/use-theme';
import {Text} from '../Text';

const WIDTH = 60;
const HEIGHT = 52;
/** A dive this deep and this long fills the tile. */
const FULL = {depthM: 35, minutes: 70};

/** The dive's number over a sketch of its depth and length. */
export function DiveTile({
  dive,
}: {
  dive: Pick<DiveSummary, 'maxDepthM' | 'bottomTimeMin'> & {
    number: number | null;
  };
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const bottom = 8 + 41 * Math.min(1, dive.maxDepthM / FULL.depthM);
  const exit = 32 + 24 * Math.min(1, dive.bottomTimeMin / FULL.minutes);
  return (
    <View style={styles.tile}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={`M0 0v5h5L11 ${bottom}H${exit - 15}L${exit} 5H${WIDTH}V0Z`}
            fill={theme.water}
          />
        </Svg>
      </View>
      <Text variant="heading" weight="bold" allowFontScaling={false}>
        {dive.number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  tile: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: theme.panel,
  },
}));
