import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Path} from 'react-native-svg';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../stylesheets/use-theme';
import {APP_NAME, Mark} from '../generic/Mark';
import {Text} from '../generic/Text';

interface Props {
  title: string;
  body: string;
  children: ReactNode;
}

const FISH = 'q9-8 20-1l7-5v12l-7-5q-11 7-20-1Z';

function Sea(): ReactElement {
  const styles = useStyles();
  const {lagoon, sea, white} = useTheme();
  return (
    <View aria-hidden style={styles.sea}>
      <Svg
        width="100%"
        height={600}
        viewBox="0 0 390 600"
        preserveAspectRatio="xMidYMin slice"
        style={styles.drawing}>
        <Path d="M0 18q65-30 130 0t130 0 130 0v582H0Z" fill={lagoon} />
        <Path d="M0 72q49 26 98 0t97 0 98 0 97 0v528H0Z" fill={sea} />
        <Path d={`M62 102${FISH}M98 92${FISH}M104 114${FISH}`} fill={lagoon} />
        <Circle cx={314} cy={38} r={3} fill={white} opacity={0.4} />
        <Circle cx={326} cy={72} r={5} fill={white} opacity={0.4} />
        <Circle cx={312} cy={116} r={7} fill={white} opacity={0.4} />
      </Svg>
    </View>
  );
}

/** The full-blue frame of every step before the logbook. The picture gives way to the keyboard. */
export function Seascape({title, body, children}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, {paddingTop: insets.top}]}>
      <View style={styles.picture}>
        <View style={styles.sky}>
          <Mark size={76} />
          <Text variant="figure" color="onBar">
            {APP_NAME}
          </Text>
          <Text color="onBar" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <Sea />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.card}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + space.lg},
        ]}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="quiet">{body}</Text>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  frame: {flex: 1, backgroundColor: theme.bar},
  picture: {flex: 1, overflow: 'hidden', marginBottom: -radius.sheet},
  sky: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  tagline: {maxWidth: 280},
  sea: {flexGrow: 2},
  drawing: {position: 'absolute'},
  card: {
    flexGrow: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.page,
  },
  content: {gap: space.md, padding: space.xl},
}));
