import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';
import {space, TOUCH_SIZE} from '../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../stylesheets/use-theme';
import {type IconAction, IconButton} from './IconButton';
import {Row} from './Layout';
import {APP_NAME, Mark} from './Mark';
import {Text} from './Text';

const WAVE_HEIGHT = 9;
const WAVE = `M0 0V5q5 -7 10 0${'t10 0'.repeat(11)}V0Z`;

interface Props {
  leading?: IconAction;
  actions?: readonly IconAction[];
}

export function Header({leading, actions = []}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + space.xs}]}>
      <View style={styles.side}>
        {leading && <IconButton color="onBar" {...leading} />}
      </View>
      <Row>
        <Mark size={26} />
        <Text
          weight="bold"
          color="onBar"
          allowFontScaling={false}
          style={styles.wordmark}>
          {APP_NAME}
        </Text>
      </Row>
      <View style={[styles.side, styles.trailing]}>
        {actions.map(action => (
          <IconButton key={action.label} color="onBar" {...action} />
        ))}
      </View>
      <View aria-hidden style={styles.wave}>
        <Svg
          width="100%"
          height={WAVE_HEIGHT}
          viewBox="0 0 120 9"
          preserveAspectRatio="none">
          <Path d={WAVE} fill={theme.bar} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  header: {flexDirection: 'row', backgroundColor: theme.bar, zIndex: 1},
  side: {
    flex: 1,
    flexDirection: 'row',
    minHeight: TOUCH_SIZE,
    marginHorizontal: space.xs,
  },
  trailing: {justifyContent: 'flex-end'},
  wordmark: {fontSize: 21, lineHeight: 28},
  // One point of overlap hides the seam between bar and wave.
  wave: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 1 - WAVE_HEIGHT,
    pointerEvents: 'none',
  },
}));
